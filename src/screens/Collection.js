import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { useFormat } from "../components/app/useFormat";
import { Button } from "../components/controls/Button";
import { IconButton } from "../components/controls/IconButton";
import { Busy } from "../components/feedback/Busy";
import { colors } from "../data/theme";
import { countFilters, NO_FILTERS } from "../rules/filters";
import { totalsByCurrency } from "../rules/money";
import { prepareSearch, searchProducts } from "../rules/search";
import { browse, selectBrowsedProducts, selectCategory, selectFilters } from "../store/slices/browse.slice";
import { selectActiveCount } from "../store/slices/products.slice";
import { selectIsLoaded } from "../store/slices/records.slice";
import { CollectionEmpty } from "./collection/CollectionEmpty";
import { CollectionTop } from "./collection/CollectionTop";
import { ListIntro } from "./collection/ListIntro";
import { MainDock } from "./collection/MainDock";
import { ProductList } from "./collection/ProductList";
import { SelectionDock } from "./collection/SelectionDock";
import { useSelection } from "./collection/useSelection";

const BLANK_LINE = "\u00a0";

export const Collection = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const list = useRef(null);
  const [query, setQuery] = useState("");
  const isLoaded = useSelector(selectIsLoaded);
  const total = useSelector(selectActiveCount);
  const category = useSelector(selectCategory);
  const filters = useSelector(selectFilters);
  const browsed = useSelector(selectBrowsedProducts);
  const shown = useMemo(() => searchProducts(browsed, query), [browsed, query]);
  const selection = useSelection(shown);
  const open = useCallback((id) => navigation.navigate("Product", { id }), [navigation]);

  useFocusEffect(useCallback(() => void (isLoaded && dispatch(browse())), [dispatch, isLoaded]));

  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset() > 0) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters, category]);

  const showAll = () => {
    setQuery("");
    dispatch(browse({ category: null, filters: NO_FILTERS }));
  };

  const narrowed = !!query || !!category || countFilters(filters) > 0;
  const count = t("common.products", { count: shown.length });
  const worth = narrowed && format.totals(totalsByCurrency(shown));

  return (
    <View style={styles.page}>
      <CollectionTop
        title={selection.ids ? t("catalogue.selected", { count: selection.products.length }) : t("catalogue.title")}
        subtitle={!isLoaded ? BLANK_LINE : worth ? `${count} · ${worth}` : count}
        query={query}
        onQuery={setQuery}
        onSearchFocus={() => prepareSearch(browsed)}
        actions={
          selection.ids && (
            <>
              <IconButton icon="check-all" label={t("catalogue.selectAll")} onPress={selection.toggleAll} />
              <IconButton icon="close" label={t("catalogue.stopSelecting")} onPress={selection.end} />
            </>
          )
        }
      />
      <ProductList
        ref={list}
        products={shown}
        query={query}
        selectedIds={selection.ids}
        onOpen={open}
        onSelect={selection.toggle}
        header={total > 0 && <ListIntro />}
        empty={isLoaded ? <CollectionEmpty hasProducts={total > 0} onShowAll={showAll} /> : <Busy />}
        footer={
          shown.length > 1 &&
          !selection.ids && <Button kind="link" title={t("catalogue.selectSeveral")} onPress={selection.start} />
        }
      />
      {selection.ids ? <SelectionDock products={selection.products} onDone={selection.end} /> : <MainDock />}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
