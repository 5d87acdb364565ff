import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, space } from "../../data/theme";
import { Text } from "../controls/Text";
import { textScale } from "../controls/textScale";
import { Touchable } from "../controls/Touchable";
import { Column } from "../layout/Column";
import { useKeyboardHeight } from "./useKeyboardHeight";

export const Toast = ({ message, actions = [], failed, above, onAction }) => (
  <Column style={[styles.place, { bottom: useSafeAreaInsets().bottom + useKeyboardHeight() + above + space.md }]}>
    <View role={failed ? "alert" : "status"} style={[styles.toast, failed && styles.failed]}>
      <Text variant="small" color={colors.onInk} style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Touchable key={action.title} onPress={() => onAction(action)} style={styles.action}>
            <Text variant="smallStrong" color={colors.blush}>
              {action.title}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  </Column>
);

const styles = StyleSheet.create({
  place: { position: "absolute", pointerEvents: "box-none" },
  toast: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    minHeight: sizes.control,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    backgroundColor: colors.ink,
  },
  failed: { backgroundColor: colors.danger },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 160 * textScale, padding: space.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", maxWidth: "100%" },
  action: { justifyContent: "center", paddingHorizontal: space.md },
});
