import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../data/theme";
import { Text } from "../controls/Text";

/** `facts` are `[label, value]` pairs; those with no value are left out. */
export const FactTable = ({ facts }) => (
  <View style={styles.table}>
    {facts
      .filter(([, value]) => value)
      .map(([label, value], index) => (
        <View key={label} accessible style={[styles.fact, index > 0 && styles.divided]}>
          <Text variant="small" muted>
            {label}
          </Text>
          <Text variant="smallStrong" selectable style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
  </View>
);

const styles = StyleSheet.create({
  table: { paddingHorizontal: space.md, borderRadius: radii.card, backgroundColor: colors.row },
  fact: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
    paddingVertical: space.sm + 2,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.blush },
  value: { flexShrink: 1 },
});
