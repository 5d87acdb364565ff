import { FlashList } from "@shopify/flash-list";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { sizes, space } from "../../data/theme";
import { shadeRows } from "../../rules/shades";
import { ColorRail } from "./ColorRail";
import { ChosenSwatch, SwatchRow } from "./SwatchRow";

const ROOMY_CELL = 68;
const MOST_ROOMY = 60;
const ROWS_WITHOUT_RAIL = 30;
const RAIL_STOPS = 48;
const STAY_PUT = { disabled: true };

const fitCells = (width, count) => {
  const hasRail = count > ROWS_WITHOUT_RAIL * Math.floor(width / sizes.target);
  const room = hasRail ? width - sizes.target + space.md : width;
  const columns = Math.floor(room / (count > MOST_ROOMY ? sizes.target : ROOMY_CELL));
  return { hasRail, columns, cell: Math.floor(room / columns) };
};

const stopsAlong = (rows) =>
  Array.from({ length: RAIL_STOPS }, (_, stop) => {
    const row = rows[Math.round((stop / (RAIL_STOPS - 1)) * (rows.length - 1))];
    return row[Math.floor(row.length / 2)].shadeColor;
  });

/** Products as swatches laid out by colour. Many are drawn smaller, and very many get a rail to jump along. */
export const SwatchGrid = ({ products, selectedId, onSelect }) => {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const list = useRef(null);
  const offset = useRef(0);
  const [height, setHeight] = useState(0);
  const [percent, setPercent] = useState(0);

  const { hasRail, columns, cell } = fitCells(Math.min(window.width, sizes.column) - 2 * space.lg, products.length);
  const rows = useMemo(() => shadeRows(products, columns), [products, columns]);
  const stops = useMemo(() => hasRail && stopsAlong(rows), [hasRail, rows]);
  const selectedRow = useMemo(
    () => rows.findIndex((row) => row.some(({ id }) => id === selectedId)),
    [rows, selectedId]
  );
  const travel = Math.max(1, rows.length * cell - height);

  const scrollTo = (wanted) => list.current?.scrollToOffset({ offset: Math.max(0, wanted), animated: false });

  // A new filter starts at the top, and the chosen swatch is never left behind the panel that it opens.
  useEffect(() => void scrollTo(0), [rows.length]);
  useEffect(() => {
    const top = selectedRow * cell;
    const isHidden = top < offset.current - cell / 2 || top + cell / 2 > offset.current + height;
    if (selectedRow >= 0 && height > 0 && isHidden) scrollTo(top - (height - cell) / 2);
  }, [selectedRow, rows.length, cell, height]);

  const onScroll = useCallback(
    ({ nativeEvent }) => {
      offset.current = nativeEvent.contentOffset.y;
      if (hasRail) setPercent(Math.max(0, Math.min(100, Math.round((offset.current / travel) * 100))));
    },
    [hasRail, travel]
  );

  const renderRow = useCallback(
    ({ item }) => <SwatchRow products={item} cell={cell} onSelect={onSelect} />,
    [cell, onSelect]
  );

  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <ChosenSwatch value={selectedId}>
        <FlashList
          ref={list}
          role="radiogroup"
          aria-label={t("shades.title")}
          data={rows}
          renderItem={renderRow}
          onScroll={onScroll}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={STAY_PUT}
          showsVerticalScrollIndicator={!hasRail}
          contentContainerStyle={styles.content}
        />
      </ChosenSwatch>
      {hasRail && <ColorRail stops={stops} percent={percent} onChange={(to) => scrollTo((to / 100) * travel)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flex: 1, flexDirection: "row", width: "100%", maxWidth: sizes.column, alignSelf: "center" },
  content: { paddingLeft: space.lg, paddingBottom: space.sm },
});
