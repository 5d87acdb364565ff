import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useFormat } from "../../components/app/useFormat";
import { BarChart } from "../../components/charts/BarChart";
import { Choices } from "../../components/controls/Choices";
import { Text } from "../../components/controls/Text";
import { Section } from "../../components/layout/Section";
import { SideBySide } from "../../components/layout/SideBySide";
import { Tile } from "../../components/layout/Tile";
import { selectSpending } from "../../store/slices/insights.slice";
import { monthBar } from "./monthBar";

export const Spending = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const spending = useSelector(selectSpending);
  const [chosen, setChosen] = useState(null);
  const shown = spending.find(({ currency }) => currency === chosen) ?? spending[0];
  const title = t("planning.insights.spending");

  if (!shown) {
    return (
      <Section title={title}>
        <Text muted>{t("planning.insights.noPrices")}</Text>
      </Section>
    );
  }

  const money = (minor) => format.money(minor, shown.currency);
  return (
    <Section title={title}>
      {spending.length > 1 && (
        <Choices
          scroll
          label={t("common.fields.currency")}
          options={spending.map(({ currency }) => ({ value: currency, title: currency }))}
          value={shown.currency}
          onChange={setChosen}
        />
      )}
      <BarChart
        label={title}
        bars={shown.months.map(({ month, minor }) => monthBar(format, month, minor, money(minor)))}
      />
      <SideBySide min={96}>
        {["earlier", "undated", "total"].map((sum) => (
          <Tile key={sum} label={t(`planning.insights.${sum}`)} value={money(shown[sum])} />
        ))}
      </SideBySide>
      <Text variant="caption" muted>
        {t("planning.insights.spendingNote")}
      </Text>
    </Section>
  );
};
