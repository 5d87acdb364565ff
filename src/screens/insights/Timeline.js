import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useFormat } from "../../components/app/useFormat";
import { BarChart } from "../../components/charts/BarChart";
import { Text } from "../../components/controls/Text";
import { Section } from "../../components/layout/Section";
import { SideBySide } from "../../components/layout/SideBySide";
import { Tile } from "../../components/layout/Tile";
import { selectFreshnessTimeline } from "../../store/slices/insights.slice";
import { monthBar } from "./monthBar";

export const Timeline = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { months, ...groups } = useSelector(selectFreshnessTimeline);
  const title = t("planning.insights.timeline");
  const bars = months.map(({ month, count }) => monthBar(format, month, count, t("common.products", { count })));
  return (
    <Section title={title}>
      <BarChart
        label={title}
        bars={bars}
        focus={Math.max(
          0,
          months.findIndex(({ count }) => count > 0)
        )}
      />
      <SideBySide min={80}>
        {Object.entries(groups).map(([group, count]) => (
          <Tile key={group} label={t(`planning.insights.timelineGroups.${group}`)} value={format.number(count)} />
        ))}
      </SideBySide>
      <Text variant="caption" muted>
        {t("planning.insights.timelineNote")}
      </Text>
    </Section>
  );
};
