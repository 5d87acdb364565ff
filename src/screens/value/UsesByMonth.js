import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useFormat } from "../../components/app/useFormat";
import { BarChart } from "../../components/charts/BarChart";
import { Section } from "../../components/layout/Section";
import { ReadFailure } from "../../components/uses/ReadFailure";
import { firstDayOf, monthsEndingOn } from "../../rules/calendar";
import { selectToday } from "../../store/slices/app.slice";
import { readUsesByMonth } from "../../store/usageQueries";
import { monthOf } from "../../utils/days";
import { useStoredValue } from "../hooks/useStoredValue";

export const UsesByMonth = ({ category, revision }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = monthOf(useSelector(selectToday));
  const months = useMemo(() => monthsEndingOn(thisMonth, 12), [thisMonth]);
  const query = useMemo(() => readUsesByMonth(months, category), [months, category]);
  const { value: counts, failed, retry } = useStoredValue(query, revision);

  const bars = months.map((month, index) => ({
    key: month,
    label: format.day(firstDayOf(month), "shortMonth"),
    name: format.day(firstDayOf(month), "month"),
    value: counts?.[index] ?? 0,
    text: counts ? t("common.uses", { count: counts[index] }) : "…",
  }));
  const title = t("uses.value.byMonth");
  return (
    <Section title={title}>{failed ? <ReadFailure onRetry={retry} /> : <BarChart label={title} bars={bars} />}</Section>
  );
};
