import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { Button } from "../components/controls/Button";
import { SearchBox } from "../components/controls/SearchBox";
import { Text } from "../components/controls/Text";
import { EmptyState } from "../components/feedback/EmptyState";
import { Column } from "../components/layout/Column";
import { Screen } from "../components/layout/Screen";
import { Scroller } from "../components/layout/Scroller";
import { SwatchGrid } from "../components/shades/SwatchGrid";
import { space } from "../data/theme";
import { searchProducts } from "../rules/search";
import { areaOf, isInGroup, shadeGroups } from "../rules/shades";
import { selectActiveProducts, selectProduct } from "../store/slices/products.slice";
import { useAddProduct } from "./hooks/useAddProduct";
import { ClosestShades } from "./shades/ClosestShades";
import { ShadeFilters } from "./shades/ShadeFilters";

const EVERYTHING = { area: null, type: null };
const MOST_WITHOUT_SEARCH = 30;

export const Shades = ({ route, navigation }) => {
  const { t } = useTranslation();
  const addProduct = useAddProduct();
  const [selectedId, setSelectedId] = useState(route.params?.productId ?? null);
  const [wantedGroup, setGroup] = useState(EVERYTHING);
  const [typed, setTyped] = useState("");
  const active = useSelector(selectActiveProducts);
  const selected = useSelector((state) => selectProduct(state, selectedId));

  const colored = useMemo(() => active.filter(({ shadeColor }) => shadeColor), [active]);
  const { groups, isMixed } = useMemo(
    () => ({ groups: shadeGroups(colored), isMixed: new Set(colored.map(areaOf)).size > 1 }),
    [colored]
  );
  // An edit can empty the chosen group, and its chip goes with it.
  const group = colored.some((product) => isInGroup(product, wantedGroup)) ? wantedGroup : EVERYTHING;
  const inGroup = useMemo(() => colored.filter((product) => isInGroup(product, group)), [colored, group]);
  const query = useDeferredValue(typed);
  const shown = useMemo(() => searchProducts(inGroup, query), [inGroup, query]);
  const target = selected?.shadeColor && !selected.deletedAt ? selected : null;

  if (colored.length === 0) {
    return (
      <Screen title={t("shades.title")}>
        <EmptyState icon="palette-outline" title={t("shades.emptyTitle")} message={t("shades.emptyMessage")}>
          <Button title={t("shades.addProduct")} onPress={() => addProduct()} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={t("shades.title")}
      scroll={false}
      footer={
        !target &&
        shown.length > 0 && (
          <Text variant="small" muted centered>
            {t("shades.prompt", { count: shown.length })}
          </Text>
        )
      }
      top={(colored.length > MOST_WITHOUT_SEARCH || !!typed) && <SearchBox value={typed} onChangeText={setTyped} />}
    >
      <Column style={styles.filters}>
        <ShadeFilters groups={groups} isMixed={isMixed} value={group} onChange={setGroup} />
      </Column>
      {shown.length > 0 ? (
        <SwatchGrid products={shown} selectedId={selectedId} onSelect={setSelectedId} />
      ) : (
        <Scroller>
          <Column>
            <EmptyState icon="magnify" title={t("common.nothingFound")} message={t("shades.noMatch")} />
          </Column>
        </Scroller>
      )}
      {target && (
        <ClosestShades
          target={target}
          among={inGroup}
          onOpen={({ id }) => navigation.push("Product", { id })}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  filters: { gap: space.sm, paddingTop: space.md, paddingBottom: space.sm },
});
