import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../data/theme";
import { Text } from "../controls/Text";

const LONG_VALUE = 7;

/** A figure over its label, read as "label: value". */
export const Tile = ({ label, value }) => (
  <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
    <Text variant={String(value).length > LONG_VALUE ? "smallStrong" : "subheading"} centered style={styles.value}>
      {value}
    </Text>
    <Text variant="caption" muted centered>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm + 2,
    borderRadius: radii.card,
    backgroundColor: colors.row,
  },
  value: { marginVertical: "auto" },
});
