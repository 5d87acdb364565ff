import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../data/theme";
import { Touchable } from "../controls/Touchable";
import { Swatch } from "../photos/Swatch";

const nameOf = ({ name, brand, shade }) => [shade, name, brand].filter(Boolean).join(", ");

// Cells are keyed by place, so that a recycled row reuses them.
const Cells = ({ products, cell, selectedId, onSelect }) => (
  <View style={styles.row}>
    {products.map((product, place) => (
      <Touchable
        key={place}
        role="radio"
        aria-checked={product.id === selectedId}
        label={nameOf(product)}
        onPress={() => onSelect(product.id)}
        style={[styles.cell, { width: cell, height: cell }, product.id === selectedId && styles.selected]}
      >
        <Swatch color={product.shadeColor} size={cell - space.sm} />
      </Touchable>
    ))}
  </View>
);

export const SwatchRow = memo(Cells);

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  cell: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  selected: { borderColor: colors.ink },
});
