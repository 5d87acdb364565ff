import { Children, cloneElement } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../data/theme";
import { Button } from "../controls/Button";
import { textScale } from "../controls/textScale";

/** Equal cells that stack when there is less than `min` for each, as on a small phone or with large text. */
export const SideBySide = ({ min = 132, gap = space.sm, style, children }) => (
  <View style={[styles.row, { gap }, style]}>
    {Children.toArray(children).map((child) => (
      <View key={child.key} style={[styles.cell, { flexBasis: min * textScale }]}>
        {child.type === Button ? cloneElement(child, { style: [styles.asTallAsTheRow, child.props.style] }) : child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap" },
  cell: { flexGrow: 1, flexShrink: 1 },
  asTallAsTheRow: { flexGrow: 1 },
});
