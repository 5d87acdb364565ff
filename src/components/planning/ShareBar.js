import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../data/theme";
import { Icon } from "../controls/Icon";
import { Text } from "../controls/Text";

/** A labelled figure over a bar. `share` runs from 0 to 1. */
export const ShareBar = ({ icon, label, value, share }) => (
  <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.row}>
    <Icon name={icon} />
    <View style={styles.body}>
      <View style={styles.words}>
        <Text variant="small">{label}</Text>
        <Text variant="smallStrong">{value}</Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${share * 100}%` }]} />
      </View>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  body: { flex: 1, gap: space.xs },
  words: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  track: { borderRadius: radii.round, backgroundColor: colors.row },
  bar: { height: space.sm, minWidth: space.sm, borderRadius: radii.round, backgroundColor: colors.accent },
});
