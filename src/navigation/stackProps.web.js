import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

const HiddenWhenCovered = ({ children }) => (
  <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>
);

// The stack would give a covered screen `display: none`. A list then measures its rows as 0 high and renders them
// all, so covered screens keep their layout and are only made invisible.
export const stackProps = {
  screenOptions: { headerShown: false, presentation: "transparentModal" },
  screenLayout: ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>,
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  covered: { visibility: "hidden" },
});
