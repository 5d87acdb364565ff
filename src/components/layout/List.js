import { FlashList } from "@shopify/flash-list";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { sizes, space } from "../../data/theme";

const byId = (item) => item.id;
// FlashList would otherwise follow the first visible row when a search or sort reorders the data.
const STAY_PUT = { disabled: true };
// Every row drawn beyond the edge is drawn again on each key press of a search.
const DRAW_DISTANCE = 150;
// FlashList would fill the screen two rows at a time, with a layout after each pair.
const FIRST_PASS = { initialDrawBatchSize: 7 };
const Gap = () => <View style={styles.gap} />;

/** A virtualised list between the gutters. It takes FlashList's props; items are keyed by `id`. */
export const List = ({ header, empty, footer, inSheet, gutter = space.gutter, ...props }) => {
  const { width } = useWindowDimensions();
  const margin = inSheet ? 0 : Math.max(0, (width - sizes.column) / 2);
  return (
    <FlashList
      tabIndex={0}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_PASS}
      keyExtractor={byId}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_PUT}
      contentContainerStyle={{ paddingHorizontal: margin + gutter, paddingTop: space.lg, paddingBottom: space.xl }}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty || null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  gap: { height: space.sm },
  header: { gap: space.md, paddingBottom: space.md },
  footer: { gap: space.md, paddingTop: space.md },
});
