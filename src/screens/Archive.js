import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useFormat } from "../components/app/useFormat";
import { SearchBox } from "../components/controls/SearchBox";
import { Text } from "../components/controls/Text";
import { EmptyState } from "../components/feedback/EmptyState";
import { List } from "../components/layout/List";
import { Screen } from "../components/layout/Screen";
import { searchProducts } from "../rules/search";
import { newestFirst } from "../rules/sorting";
import { selectArchivedProducts } from "../store/slices/products.slice";
import { selectUseCount } from "../store/slices/uses.slice";
import { useProductActions } from "./hooks/useProductActions";
import { archivedText } from "./product/archivedText";
import { RestorableRow } from "./shared/RestorableRow";

const FinalFigures = ({ product }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const count = useSelector((state) => selectUseCount(state, product.id));
  const cost =
    count > 0 && product.priceMinor !== null && t("common.perUse", { cost: format.costPerUse(product, count) });
  return <Text variant="small">{[t("common.uses", { count }), cost].filter(Boolean).join(" · ")}</Text>;
};

export const Archive = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { unarchive, remove } = useProductActions();
  const [query, setQuery] = useState("");
  const archived = useSelector(selectArchivedProducts);
  const shown = useMemo(() => newestFirst(searchProducts(archived, query), "archivedAt"), [archived, query]);

  return (
    <Screen
      title={t("common.menu.to.Archive")}
      scroll={false}
      top={archived.length > 0 && <SearchBox value={query} onChangeText={setQuery} />}
    >
      <List
        data={shown}
        empty={
          archived.length > 0 ? (
            <EmptyState icon="magnify" title={t("common.nothingFound")} />
          ) : (
            <EmptyState
              icon="archive-outline"
              title={t("catalogue.archiveEmpty.title")}
              message={t("catalogue.archiveEmpty.message")}
            />
          )
        }
        renderItem={({ item }) => (
          <RestorableRow
            product={item}
            detail={archivedText(t, format, item)}
            onPress={() => navigation.navigate("Product", { id: item.id })}
            onRestore={unarchive}
            onDelete={remove}
          >
            <FinalFigures product={item} />
          </RestorableRow>
        )}
      />
    </Screen>
  );
};
