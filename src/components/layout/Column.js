import { StyleSheet, View } from "react-native";
import { sizes, space } from "../../data/theme";

/** Content between the gutters, held to a readable width on a tablet. */
export const Column = ({ style, ...props }) => <View style={[styles.column, style]} {...props} />;

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: sizes.column, alignSelf: "center", paddingHorizontal: space.gutter },
});
