import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, space } from "../../data/theme";
import { ToastFloor } from "../feedback/ToastFloor";

export const Dock = ({ children }) => (
  <View style={[styles.dock, { paddingBottom: useSafeAreaInsets().bottom }]}>
    <ToastFloor style={styles.items}>{children}</ToastFloor>
  </View>
);

const styles = StyleSheet.create({
  dock: { borderTopLeftRadius: radii.header, borderTopRightRadius: radii.header, backgroundColor: colors.blush },
  items: {
    width: "100%",
    maxWidth: sizes.column,
    minHeight: sizes.dock,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    padding: space.xs,
  },
});
