import { StyleSheet, View } from "react-native";
import { space } from "../../data/theme";
import { Text } from "../controls/Text";
import { Circles } from "./Circles";

/** `children` are the buttons that say what to do next. */
export const EmptyState = ({ icon, title, message, children }) => (
  <View style={styles.empty}>
    <Circles icon={icon} />
    <Text variant="subheading" heading={2} centered>
      {title}
    </Text>
    {!!message && (
      <Text muted centered>
        {message}
      </Text>
    )}
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  empty: {
    width: "100%",
    maxWidth: 360,
    alignSelf: "center",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.xl,
  },
  actions: { alignSelf: "stretch", gap: space.sm, paddingTop: space.md },
});
