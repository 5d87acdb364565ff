import { createContext, memo, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../data/theme";
import { Touchable } from "../controls/Touchable";
import { Swatch } from "../photos/Swatch";

/** The chosen product's id. It goes around the list, which would measure all its rows again if it were a prop. */
export const ChosenSwatch = createContext(null);

const nameOf = ({ name, brand, shade }) => [shade, name, brand].filter(Boolean).join(", ");

const Cell = ({ product, size, chosen, onSelect }) => (
  <Touchable
    role="radio"
    aria-checked={chosen}
    label={nameOf(product)}
    onPress={() => onSelect(product.id)}
    style={[styles.cell, { width: size, height: size }]}
  >
    <Swatch color={product.shadeColor} size={size - space.sm} />
    {chosen && <View style={[StyleSheet.absoluteFill, styles.ring]} />}
  </Touchable>
);

const SteadyCell = memo(Cell);

/** Cells are keyed by place, so that a recycled row reuses them. */
export const SwatchRow = ({ products, cell, onSelect }) => {
  const chosenId = useContext(ChosenSwatch);
  return (
    <View style={styles.row}>
      {products.map((product, place) => (
        <SteadyCell key={place} product={product} size={cell} chosen={product.id === chosenId} onSelect={onSelect} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  cell: { alignItems: "center", justifyContent: "center" },
  ring: { borderRadius: radii.round, borderWidth: 2, borderColor: colors.ink },
});
