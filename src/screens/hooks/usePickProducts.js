import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";
import { useAsk } from "../../components/feedback/Dialogs";
import { selectActiveProducts } from "../../store/slices/products.slice";
import { ProductPicker } from "../shared/ProductPicker";

/** Asks for active products that are not among `taken`. Resolves their ids, none when closed. */
export const usePickProducts = () => {
  const { t } = useTranslation();
  const ask = useAsk();
  const store = useStore();
  return async (title, taken) => {
    const takenIds = new Set(taken.map(({ id }) => id));
    const products = selectActiveProducts(store.getState()).filter(({ id }) => !takenIds.has(id));
    return (await ask.custom(ProductPicker, { title, products, emptyTitle: t("planning.nothingToAdd") })) ?? [];
  };
};
