import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, space } from "../../data/theme";
import { Column } from "./Column";

export const BlushTop = ({ flat, children }) => (
  <View style={[styles.top, !flat && styles.rounded, { paddingTop: useSafeAreaInsets().top + space.md }]}>
    <Column style={styles.content}>{children}</Column>
  </View>
);

const styles = StyleSheet.create({
  top: { paddingBottom: space.md, backgroundColor: colors.blush },
  rounded: { borderBottomLeftRadius: radii.header, borderBottomRightRadius: radii.header },
  content: { gap: space.md },
});
