import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { useFormat } from "../../components/app/useFormat";
import { Button } from "../../components/controls/Button";
import { Section } from "../../components/layout/Section";
import { SideBySide } from "../../components/layout/SideBySide";
import { Tile } from "../../components/layout/Tile";
import { Calendar } from "../../components/uses/Calendar";
import { ReadFailure } from "../../components/uses/ReadFailure";
import { space } from "../../data/theme";
import { daysEndingOn } from "../../rules/calendar";
import { isActive } from "../../rules/product";
import { usesPerWeek } from "../../rules/uses";
import { selectToday } from "../../store/slices/app.slice";
import { chunksOf } from "../../utils/collections";
import { addDays } from "../../utils/days";
import { useUseDays } from "../hooks/useUseDays";
import { BoughtAgain } from "./uses/BoughtAgain";
import { CostTrend } from "./uses/CostTrend";
import { Goal } from "./uses/Goal";
import { LatestUses } from "./uses/LatestUses";

export const UsesTab = ({ product }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id } = product;
  const today = useSelector(selectToday);
  const { days, counts, summary, failed, retry } = useUseDays(id);
  const lastDay = summary?.lastDay;
  const end = isActive(product) ? today : (lastDay ?? today);
  const weeks = useMemo(() => chunksOf(daysEndingOn(end, 28), 7), [end]);
  const openHistory = useCallback(
    (day) => navigation.navigate("UseHistory", day ? { id, day } : { id }),
    [navigation, id]
  );
  const dayNames = { [today]: t("uses.today.title"), [addDays(today, -1)]: t("uses.today.yesterday") };

  return (
    <View style={styles.tab}>
      {failed && <ReadFailure onRetry={retry} />}
      <CostTrend product={product} days={days} />
      <Goal product={product} />
      <Section
        small
        title={t(end === today ? "uses.tab.recentWeeks" : "uses.tab.finalWeeks")}
        action={<Button kind="link" title={t("uses.tab.all")} onPress={() => openHistory()} />}
        style={styles.weeks}
      >
        <Calendar weeks={weeks} counts={counts} today={today} onPress={openHistory} />
      </Section>
      {!!lastDay && (
        <SideBySide>
          <Tile label={t("uses.tab.lastUsed")} value={dayNames[lastDay] ?? format.day(lastDay)} />
          <Tile label={t("uses.tab.perWeek")} value={format.number(usesPerWeek(days, end), 1)} />
        </SideBySide>
      )}
      <BoughtAgain product={product} />
      <LatestUses product={product} revision={summary} />
    </View>
  );
};

const styles = StyleSheet.create({
  tab: { gap: space.md },
  weeks: { gap: 0, paddingTop: 0 },
});
