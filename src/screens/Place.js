import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Button } from "../components/controls/Button";
import { IconButton } from "../components/controls/IconButton";
import { Text } from "../components/controls/Text";
import { useAsk } from "../components/feedback/Dialogs";
import { EmptyState } from "../components/feedback/EmptyState";
import { List } from "../components/layout/List";
import { Screen } from "../components/layout/Screen";
import { SideBySide } from "../components/layout/SideBySide";
import { sensitiveFirst } from "../rules/heat";
import { canGetWarm } from "../rules/places";
import { sortByName } from "../rules/sorting";
import { selectPlace, selectUnplacedProducts } from "../store/slices/places.slice";
import { useMoveProducts } from "./hooks/useMoveProducts";
import { ProductPicker } from "./shared/ProductPicker";
import { ProductRow } from "./shared/ProductRow";
import { PlaceEditor } from "./storage/PlaceEditor";

/** The products in one place. Without a `name`, those that have none. */
export const Place = ({ route, navigation }) => {
  const { t } = useTranslation();
  const ask = useAsk();
  const move = useMoveProducts();
  const name = route.params?.name;
  // Every name that it has had here, so the screen follows a rename and the undoing of one.
  const [otherNames, setOtherNames] = useState([]);
  const place = useSelector((state) => [name, ...otherNames].map((known) => selectPlace(state, known)).find(Boolean));
  const unplaced = useSelector((state) => (name ? null : selectUnplacedProducts(state)));
  const products = useMemo(
    () => (place && canGetWarm(place) ? sensitiveFirst(place.products) : sortByName(place?.products ?? unplaced ?? [])),
    [place, unplaced]
  );

  useEffect(() => {
    if (place && place.name !== name) navigation.setParams({ name: place.name });
  }, [navigation, place, name]);

  const moveOut = async (ids) => {
    if (ids?.length > 0 && (await move(ids)) && ids.length === products.length) navigation.popTo("Storage");
  };

  const footer = products.length > 1 && (
    <SideBySide>
      <Button
        kind="blush"
        title={t("heat.move.some")}
        onPress={async () => moveOut(await ask.custom(ProductPicker, { title: t("heat.move.choose"), products }))}
      />
      <Button title={t("heat.move.all")} onPress={() => moveOut(products.map(({ id }) => id))} />
    </SideBySide>
  );

  return (
    <Screen title={place?.name ?? name ?? t("heat.storage.unplaced")} footer={footer} scroll={false}>
      <List
        data={products}
        header={
          products.length > 0 && (
            <>
              {place && (
                <PlaceEditor place={place} onRename={(next) => setOtherNames([next, place.name, ...otherNames])} />
              )}
              <Text variant="subheading" heading={2}>
                {t("common.products", { count: products.length })}
              </Text>
            </>
          )
        }
        renderItem={({ item }) => (
          <ProductRow
            product={item}
            detail={item.status === "unopened" && t("common.statuses.unopened")}
            onPress={() => navigation.navigate("Product", { id: item.id })}
            actions={
              <IconButton
                icon="arrow-right-top"
                label={t("heat.move.one", { name: item.name })}
                onPress={() => moveOut([item.id])}
              />
            }
          />
        )}
        empty={
          <EmptyState icon="dresser-outline" title={t("heat.place.goneTitle")} message={t("heat.place.goneMessage")}>
            <Button title={t("heat.place.allPlaces")} onPress={() => navigation.popTo("Storage")} />
          </EmptyState>
        }
      />
    </Screen>
  );
};
