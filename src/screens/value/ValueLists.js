import { useTranslation } from "react-i18next";
import { useFormat } from "../../components/app/useFormat";
import { Banner } from "../../components/feedback/Banner";
import { GoalBar } from "../../components/uses/GoalBar";
import { useUsageText } from "../../components/uses/useUsageText";
import { isActive } from "../../rules/product";
import { ValueList } from "./ValueList";

export const ValueLists = ({ report, ranking }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const usageText = useUsageText();
  const { uses, goals, mostUsed, boughtAgain, neverUsed, neverUsedTotals } = report;

  const byCost = ({ product, count }) => ({
    figure: format.costPerUse(product, count),
    detail: t(isActive(product) ? "common.uses" : "uses.value.finishedUses", { count }),
  });
  const byUses = ({ product, count }) => ({
    figure: format.number(count),
    detail: product.priceMinor != null && t("common.perUse", { cost: format.costPerUse(product, count) }),
  });
  const byGoal = ({ product, progress }) => ({
    hideBrand: true,
    children: <GoalBar small product={product} progress={progress} />,
  });
  const besideLast = ({ product, count, previous }) => ({
    figure: format.costPerUse(product, count),
    detail: t("uses.value.lastOne", { summary: usageText(previous.product, previous.count) }),
  });
  const byPrice = ({ product }) => ({ figure: format.money(product.priceMinor, product.currency) });

  const neverUsedNote = [
    t("uses.value.neverUsedNote", { count: neverUsed.length }),
    neverUsedTotals.length > 0 && t("uses.value.neverUsedMoney", { totals: format.totals(neverUsedTotals) }),
  ];
  return (
    <>
      {uses > 0 && !ranking && <Banner icon="tag-outline" message={t("uses.value.noPrices")} />}
      <ValueList title={t("uses.value.best")} entries={ranking?.best ?? []} describe={byCost} />
      <ValueList title={t("uses.value.worst")} entries={ranking?.worst ?? []} describe={byCost} />
      <ValueList title={t("uses.value.goals")} entries={goals} describe={byGoal} />
      <ValueList title={t("uses.value.mostUsed")} entries={mostUsed} describe={byUses} />
      <ValueList title={t("uses.tab.boughtAgain")} entries={boughtAgain} describe={besideLast} />
      <ValueList
        title={t("uses.neverUsed")}
        note={neverUsedNote.filter(Boolean).join(" ")}
        entries={neverUsed}
        describe={byPrice}
      />
    </>
  );
};
