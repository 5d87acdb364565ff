import { Pressable, StyleSheet } from "react-native";
import { opacity, sizes } from "../../data/theme";
import { useSingleTap } from "../app/useSingleTap";

/** Anything that can be tapped: it has a role, a thumb-sized target, and shows that it is pressed. */
export const Touchable = ({ role = "button", label, disabled, onPress, style, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    onPress={useSingleTap(onPress)}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
