import { StyleSheet, View } from "react-native";
import { PAINTS } from "../../data/artwork";
import { radii, space } from "../../data/theme";

/** A dot of a shade's colour, or nothing without one. `beside` fills its left half, to compare two. */
export const Swatch = ({ color, beside, size = space.md, style }) =>
  color ? (
    <View aria-hidden style={[styles.dot, { width: size, height: size, backgroundColor: color }, style]}>
      {beside ? <View style={[styles.half, { backgroundColor: beside }]} /> : null}
    </View>
  ) : null;

const styles = StyleSheet.create({
  dot: { borderRadius: radii.round, borderWidth: 1, borderColor: PAINTS.outline, overflow: "hidden" },
  half: { width: "50%", height: "100%" },
});
