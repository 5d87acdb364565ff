import { StyleSheet, View } from "react-native";
import { space } from "../../data/theme";
import { Text } from "../controls/Text";
import { Swatch } from "../photos/Swatch";

/** "Brand · ● Shade", with whichever parts the product has. */
export const ProductLine = ({ product: { brand, shade, shadeColor }, variant = "small", wrap }) =>
  !!(brand || shade || shadeColor) && (
    <View style={[styles.line, wrap && styles.wrapping]}>
      {!!brand && (
        <Text variant={variant} muted numberOfLines={wrap ? undefined : 1} style={styles.part}>
          {shade || shadeColor ? `${brand} ·` : brand}
        </Text>
      )}
      {!!shadeColor && <Swatch color={shadeColor} size={12} />}
      {!!shade && (
        <Text variant={variant} muted numberOfLines={wrap ? undefined : 1} style={styles.part}>
          {shade}
        </Text>
      )}
    </View>
  );

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: "row", alignItems: "center", columnGap: space.xs },
  wrapping: { flexWrap: "wrap" },
  part: { flexShrink: 1 },
});
