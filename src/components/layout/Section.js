import { StyleSheet, View } from "react-native";
import { space } from "../../data/theme";
import { Text } from "../controls/Text";

/** A heading with an optional `action` beside it, over its children. */
export const Section = ({ title, action, small, style, children }) => (
  <View style={[styles.section, style]}>
    <View style={styles.titleRow}>
      <Text variant={small ? "strong" : "subheading"} heading={2} style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: space.sm, paddingTop: space.xs },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  title: { flexShrink: 1 },
});
