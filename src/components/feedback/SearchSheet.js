import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "../../data/theme";
import { containsAll, searchTerms } from "../../utils/text";
import { SearchBox } from "../controls/SearchBox";
import { List } from "../layout/List";
import { EmptyState } from "./EmptyState";
import { Sheet } from "./Sheet";

/** A long list to choose from. `foldedTextOf(item)` is what the search looks through. */
export const SearchSheet = ({ title, items, foldedTextOf, emptyTitle, onClose, footer, ...list }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const found = useMemo(() => {
    const terms = searchTerms(query);
    return items.filter((item) => containsAll(foldedTextOf(item), terms));
  }, [items, foldedTextOf, query]);
  return (
    <Sheet title={title} onClose={onClose} footer={footer} scroll={false}>
      <SearchBox outlined value={query} onChangeText={setQuery} style={styles.search} />
      <List
        data={found}

        inSheet
        empty={<EmptyState icon="magnify" title={(!query && emptyTitle) || t("common.nothingFound")} />}
        {...list}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: space.gutter, marginTop: space.sm },
});
