import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { Tick } from "../../components/controls/Tick";
import { SearchSheet } from "../../components/feedback/SearchSheet";
import { sortByName } from "../../rules/sorting";
import { searchTextOf } from "../../rules/search";
import { toggled } from "../../utils/collections";
import { ProductRow } from "./ProductRow";

/** For `ask.custom`. Answers with the ticked ids in the order they were ticked, or undefined when closed. */
export const ProductPicker = ({ title, products, selectedIds = [], emptyTitle, onAnswer }) => {
  const { t } = useTranslation();
  const [ids, setIds] = useState(selectedIds);
  const sorted = useMemo(() => sortByName(products), [products]);
  return (
    <SearchSheet
      title={title}
      emptyTitle={emptyTitle}
      items={sorted}
      foldedTextOf={searchTextOf}
      onClose={() => onAnswer(undefined)}
      footer={<Button title={t("common.done")} onPress={() => onAnswer(ids)} />}
      renderItem={({ item }) => {
        const checked = ids.includes(item.id);
        return (
          <ProductRow
            product={item}
            role="checkbox"
            aria-checked={checked}
            quiet={!checked}
            end={<Tick checked={checked} />}
            onPress={() => setIds((current) => toggled(current, item.id))}
          />
        );
      }}
    />
  );
};
