import { ScrollView, StyleSheet, View } from "react-native";
import { space } from "../../data/theme";

/** Wraps onto more lines, or with `scroll` runs sideways to the edges of the screen. */
export const ChipRow = ({ scroll, style, children, ...props }) =>
  scroll ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, style]}
    >
      <View style={[styles.row, styles.inset]} {...props}>
        {children}
      </View>
    </ScrollView>
  ) : (
    <View style={[styles.row, styles.wrapping, style]} {...props}>
      {children}
    </View>
  );

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  wrapping: { flexWrap: "wrap" },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  inset: { paddingHorizontal: space.gutter },
});
