import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { useFormat } from "../../components/app/useFormat";
import { Text } from "../../components/controls/Text";
import { Badge } from "../../components/feedback/Badge";
import { SideBySide } from "../../components/layout/SideBySide";
import { Tile } from "../../components/layout/Tile";
import { FreshnessBadge } from "../../components/product/FreshnessBadge";
import { ProductLine } from "../../components/product/ProductLine";
import { space } from "../../data/theme";
import { NO_VALUE } from "../../rules/format";
import { earlierPaoEnd, reviewDayOf } from "../../rules/useBy";
import { selectToday } from "../../store/slices/app.slice";
import { selectUseCount } from "../../store/slices/uses.slice";
import { archivedText } from "./archivedText";

const LONG_NAME = 24;

export const Summary = ({ product }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useSelector(selectToday);
  const uses = useSelector((state) => selectUseCount(state, product.id));
  const useBy = reviewDayOf(product);
  const paoEnd = earlierPaoEnd(product);
  return (
    <>
      <View style={styles.naming}>
        <Text variant={product.name.length > LONG_NAME ? "heading" : "title"} heading={1} selectable>
          {product.name}
        </Text>
        <View style={[styles.line, styles.spread]}>
          <ProductLine product={product} variant="body" numberOfLines={4} />
          <View style={styles.line}>
            {product.status === "archived" ? (
              <Badge title={archivedText(t, format, product)} />
            ) : (
              <FreshnessBadge product={product} today={today} />
            )}
          </View>
        </View>
      </View>
      <SideBySide min={84}>
        <Tile label={t("catalogue.detail.costPerUse")} value={format.costPerUse(product, uses)} />
        <Tile label={t("catalogue.detail.uses")} value={format.number(uses)} />
        <Tile label={t("catalogue.detail.useBy")} value={useBy ? format.day(useBy) : NO_VALUE} />
      </SideBySide>
      {paoEnd && (
        <Text variant="small" muted>
          {t("catalogue.detail.earlierPao", { day: format.day(paoEnd) })}
        </Text>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  naming: { gap: space.xs },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs, maxWidth: "100%" },
  spread: { justifyContent: "space-between" },
});
