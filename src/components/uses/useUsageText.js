import { useTranslation } from "react-i18next";
import { useFormat } from "../app/useFormat";

/** Gives a function that words a product's uses: "36 uses · $0.75 a use". */
export const useUsageText = () => {
  const { t } = useTranslation();
  const format = useFormat();
  return (product, count) => {
    if (count === 0) return t("uses.neverUsed");
    if (product.priceMinor == null) return t("common.uses", { count });
    return t("uses.countAndCost", { count, cost: format.costPerUse(product, count) });
  };
};
