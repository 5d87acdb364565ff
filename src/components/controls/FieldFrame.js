import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, space } from "../../data/theme";
import { FieldError } from "./FieldError";
import { Text } from "./Text";

/** The label, outline, hint and error that every kind of field shares. The input inside carries the name. */
export const FieldFrame = ({ label, hint, error, focused, trailing, style, children }) => (
  <View style={[styles.field, style]}>
    <Text aria-hidden variant="small" muted>
      {label}
    </Text>
    <View style={[styles.box, focused && styles.focused, !!error && styles.wrong]}>
      {children}
      {trailing}
    </View>
    <FieldError message={error} />
    {!!hint && !error && (
      <Text variant="caption" muted>
        {hint}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.control,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.ink, backgroundColor: colors.surface },
  wrong: { borderColor: colors.danger },
});
