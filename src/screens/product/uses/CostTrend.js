import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { useFormat } from "../../../components/app/useFormat";
import { CurveChart } from "../../../components/charts/CurveChart";
import { Row } from "../../../components/controls/Row";
import { Text } from "../../../components/controls/Text";
import { isActive } from "../../../rules/product";
import { costCurve } from "../../../rules/uses";
import { selectUseCount, selectUseSummary } from "../../../store/slices/uses.slice";

export const CostTrend = ({ product, days }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, priceMinor } = product;
  const count = useSelector((state) => selectUseCount(state, id));
  const summary = useSelector((state) => selectUseSummary(state, id));
  const points = useMemo(() => costCurve(days), [days]);

  if (priceMinor == null) {
    const edit = () => navigation.navigate("ProductEdit", { id });
    return (
      <Row
        icon="tag-outline"
        title={t("uses.tab.noPriceTitle")}
        subtitle={t("uses.tab.noPriceMessage")}
        onPress={edit}
      />
    );
  }
  if (count === 0) {
    return (
      <Row
        quiet
        icon="trending-down"
        title={t("uses.tab.noUsesTitle")}
        subtitle={isActive(product) && t("uses.tab.noUsesMessage")}
      />
    );
  }

  const [first, now, next] = [1, count, count + 1].map((uses) => format.costPerUse(product, uses));
  const outlook = isActive(product)
    ? t(next === now ? "uses.tab.nextKeeps" : "uses.tab.next", { cost: next })
    : t("uses.tab.final", { cost: now });
  if (priceMinor === 0 || !(summary?.count > 1)) return <Row quiet icon="trending-down" title={outlook} />;

  const from = format.day(summary.firstDay);
  return (
    <View>
      <Text variant="small" muted style={styles.outlook}>
        {outlook}
      </Text>
      <CurveChart
        points={points}
        label={t("uses.tab.curve", { first, from, now, count })}
        start={`${from} · ${first}`}
        end={`${format.day(summary.lastDay, "short")} · ${now}`}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  outlook: { textAlign: "right" },
});
