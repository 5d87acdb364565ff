import { Text as NativeText, StyleSheet } from "react-native";
import { colors, typography } from "../../data/theme";
import { scaledType } from "./textScale";

/** `variant` names a style in the theme. `heading` is the heading level, 1 for a screen's title. */
export const Text = ({ variant = "body", color, muted, centered, heading, maxFontSizeMultiplier, style, ...props }) => (
  <NativeText
    role={heading ? "heading" : undefined}
    aria-level={heading}
    maxFontSizeMultiplier={maxFontSizeMultiplier ?? 2}
    style={[
      textStyles[variant],
      maxFontSizeMultiplier && scaledType(typography[variant], maxFontSizeMultiplier),
      muted && styles.muted,
      centered && styles.centered,
      color && { color },
      style,
    ]}
    {...props}
  />
);

export const textStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typography).map(([name, type]) => [name, { ...scaledType(type), color: colors.ink }])
  )
);

// With a line height, iOS sets a one-line field's text too low and wraps what should scroll sideways.
const { lineHeight: _, ...oneLine } = scaledType(typography.body);
export const oneLineInput = { ...oneLine, color: colors.ink };

const styles = StyleSheet.create({
  muted: { color: colors.muted },
  centered: { textAlign: "center" },
});
