import { StyleSheet, View } from "react-native";
import { space } from "../../data/theme";
import { Text } from "../controls/Text";
import { Swatch } from "../photos/Swatch";

/** "Brand · ● Shade", with whichever parts the product has. The shade moves to a second line before it is cut. */
export const ProductLine = ({ product: { brand, shade, shadeColor }, variant = "small", numberOfLines = 1 }) => {
  const words = (text) => (
    <Text variant={variant} muted numberOfLines={numberOfLines} style={styles.words}>
      {text}
    </Text>
  );
  const hasShade = !!(shade || shadeColor);
  return (
    (!!brand || hasShade) && (
      <View style={[styles.line, styles.wrapping]}>
        {!!brand && words(hasShade ? `${brand} ·` : brand)}
        {hasShade && (
          <View style={styles.line}>
            {!!shadeColor && <Swatch color={shadeColor} size={12} />}
            {!!shade && words(shade)}
          </View>
        )}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  line: { maxWidth: "100%", flexDirection: "row", alignItems: "center", columnGap: space.xs },
  wrapping: { flexWrap: "wrap" },
  words: { flexShrink: 1 },
});
