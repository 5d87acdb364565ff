import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { SearchSheet } from "../../components/feedback/SearchSheet";
import { searchTextOf } from "../../rules/search";
import { sortByName } from "../../rules/sorting";
import { selectActiveProducts } from "../../store/slices/products.slice";
import { ProductRow } from "../shared/ProductRow";

/** For `ask.custom`. Answers with the product that the ingredients belong to. */
export const ProductChoice = ({ onAnswer }) => {
  const { t } = useTranslation();
  const products = useSelector(selectActiveProducts);
  const sorted = useMemo(() => sortByName(products), [products]);
  return (
    <SearchSheet
      title={t("ingredients.saveTo")}
      emptyTitle={t("ingredients.noProducts")}
      items={sorted}
      foldedTextOf={searchTextOf}
      onClose={() => onAnswer(undefined)}
      renderItem={({ item }) => <ProductRow product={item} onPress={() => onAnswer(item)} />}
    />
  );
};
