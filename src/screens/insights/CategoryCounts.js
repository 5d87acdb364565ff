import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useFormat } from "../../components/app/useFormat";
import { Text } from "../../components/controls/Text";
import { Section } from "../../components/layout/Section";
import { ShareBar } from "../../components/planning/ShareBar";
import { CATEGORY_ICONS } from "../../data/categories";
import { selectCategoryCounts } from "../../store/slices/insights.slice";

export const CategoryCounts = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const counts = useSelector(selectCategoryCounts);
  return (
    <Section title={t("planning.insights.categories")}>
      {counts.length === 0 && <Text muted>{t("planning.insights.noneActive")}</Text>}
      {counts.map(({ category, count }) => (
        <ShareBar
          key={category}
          icon={CATEGORY_ICONS[category]}
          label={t(`common.categories.${category}`)}
          value={format.number(count)}
          share={count / counts[0].count}
        />
      ))}
    </Section>
  );
};
