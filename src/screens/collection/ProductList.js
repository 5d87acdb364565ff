import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";
import { textScale } from "../../components/controls/textScale";
import { List } from "../../components/layout/List";
import { Section } from "../../components/layout/Section";
import { sizes, space } from "../../data/theme";
import { listByCategory } from "../../rules/listing";
import { noteExcerpt } from "../../rules/search";
import { selectToday } from "../../store/slices/app.slice";
import { selectSettings } from "../../store/slices/settings.slice";
import { useLogUse } from "../hooks/useLogUse";
import { ProductEntry } from "./ProductEntry";
import { SortLink } from "./SortLink";

const typeOf = (item) => (item.heading ? "heading" : item.cards ? "cards" : "row");

export const ProductList = ({ products, query, selectedIds, onOpen, onSelect, ...list }) => {
  const { t } = useTranslation();
  const logUse = useLogUse();
  const today = useSelector(selectToday);
  const isGrid = useSelector((state) => selectSettings(state).layout === "grid");
  const showUses = useSelector((state) => selectSettings(state).sort === "uses");
  const isWide = useWindowDimensions().width >= sizes.column * textScale;
  const columns = isGrid ? (isWide ? 4 : 2) : 1;
  const items = useMemo(() => listByCategory(products, columns), [products, columns]);

  const entry = (product, key) => (
    <ProductEntry
      key={key}
      product={product}
      asCard={isGrid}
      today={today}
      // Only a row that shows the query renders again as it is typed.
      noteQuery={noteExcerpt(product, query) && query}
      showUses={showUses}
      selected={selectedIds?.has(product.id)}
      onOpen={onOpen}
      onSelect={onSelect}
      onLog={logUse}
    />
  );

  const renderItem = ({ item, index }) => {
    if (item.heading)
      return <Section title={t(`common.categories.${item.heading}`)} action={index === 0 && <SortLink />} />;
    if (!item.cards) return entry(item);
    // Cards are keyed by their column, so that the list can recycle a line.
    return (
      <View style={styles.cards}>
        {Array.from({ length: columns }, (_, column) =>
          item.cards[column] ? entry(item.cards[column], column) : <View key={column} style={styles.spare} />
        )}
      </View>
    );
  };

  return <List key={columns} data={items} renderItem={renderItem} getItemType={typeOf} {...list} />;
};

const styles = StyleSheet.create({
  cards: { flexDirection: "row", gap: space.md },
  spare: { flex: 1 },
});
