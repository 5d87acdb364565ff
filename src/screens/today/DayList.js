import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { Button } from "../../components/controls/Button";
import { SearchBox } from "../../components/controls/SearchBox";
import { EmptyState } from "../../components/feedback/EmptyState";
import { List } from "../../components/layout/List";
import { Section } from "../../components/layout/Section";
import { sizes, space } from "../../data/theme";
import { groupForDay, sharedNames } from "../../rules/dayList";
import { searchProducts } from "../../rules/search";
import { selectRotationPicks } from "../../store/slices/rotation.slice";
import { removeLatestUse } from "../../store/usageActions";
import { useAddProduct } from "../hooks/useAddProduct";
import { useLogging } from "../hooks/useLogging";
import { useUndoable } from "../hooks/useUndoable";
import { DayHeading } from "./DayHeading";
import { DayRow } from "./DayRow";
import { RoutineShortcuts } from "./RoutineShortcuts";

const typeOf = ({ heading }) => (heading ? "heading" : "product");

const withHeading = (heading, products) => (products.length > 0 ? [{ id: heading, heading }, ...products] : []);

/** `reading` comes from `readDay`. */
export const DayList = ({ reading, today }) => {
  const { t } = useTranslation();
  const { day, lastDay, summaries } = reading;
  const [query, setQuery] = useState("");
  const { one } = useLogging();
  const undoable = useUndoable();
  const addProduct = useAddProduct();
  const pickIds = useSelector((state) => selectRotationPicks(state, day).map(({ id }) => id), shallowEqual);

  const groups = useMemo(() => groupForDay(reading, pickIds), [reading, pickIds]);
  const twins = useMemo(() => sharedNames(Object.values(groups).flat()), [groups]);
  const isSearching = query.trim() !== "";
  const items = useMemo(() => {
    const { usual, neglected, rest } = groups;
    if (isSearching) return searchProducts([...usual, ...neglected, ...rest], query);
    const above = [...usual, ...withHeading("uses.today.neglected", neglected)];
    return above.length > 0 ? [...above, ...withHeading("uses.today.rest", rest)] : rest;
  }, [groups, isSearching, query]);

  const remove = useCallback(
    ({ id, name }, from) => undoable(removeLatestUse(id, from), () => t("uses.toast.removed", { name })),
    [undoable, t]
  );

  const renderItem = useCallback(
    ({ item }) =>
      item.heading ? (
        <Section title={t(item.heading)} style={styles.heading} />
      ) : (
        <DayRow
          productId={item.id}
          day={day}
          showsShade={twins.has(item.name)}
          isPick={pickIds.includes(item.id)}
          idleSince={groups.neglected.includes(item) ? summaries[item.id]?.lastDay : null}
          onAdd={one}
          onRemove={remove}
        />
      ),
    [t, day, twins, pickIds, groups, summaries, one, remove]
  );

  if (items.length === 0 && !isSearching) {
    return (
      <EmptyState icon="check-circle-outline" title={t("uses.today.emptyTitle")} message={t("uses.today.emptyMessage")}>
        <Button title={t("uses.today.addProduct")} onPress={() => addProduct()} />
      </EmptyState>
    );
  }
  return (
    <List
      key={day}
      data={items}
      getItemType={typeOf}
      renderItem={renderItem}
      header={
        <>
          <SearchBox outlined value={query} onChangeText={setQuery} />
          {!isSearching && <RoutineShortcuts day={day} />}
          <DayHeading day={day} lastDay={lastDay} today={today} />
        </>
      }
      empty={
        <EmptyState icon="magnify" title={t("uses.today.noMatchTitle")} message={t("uses.today.noMatchMessage")} />
      }
      footer={<View style={styles.clearOfToast} />}
    />
  );
};

const styles = StyleSheet.create({
  heading: { paddingTop: space.md },
  clearOfToast: { height: sizes.dock + sizes.target },
});
