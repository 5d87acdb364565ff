import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radii, sizes, space } from "../../data/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const KINDS = {
  primary: { fill: colors.ink, text: colors.onInk },
  blush: { fill: colors.blush, text: colors.ink },
  quiet: { fill: colors.input, text: colors.ink },
  pale: { fill: colors.page, text: colors.ink },
  danger: { fill: colors.danger, text: colors.onInk },
  link: { fill: colors.clear, text: colors.accent },
};

/** `label` replaces `title` for screen readers. */
export const Button = ({ title, kind = "primary", compact, icon, busy, disabled, style, ...props }) => {
  const { fill, text } = KINDS[kind];
  const isLink = kind === "link";
  const variant = isLink || compact ? "small" : kind === "primary" ? "large" : "body";
  return (
    <Touchable
      label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        isLink ? styles.link : compact ? styles.compact : styles.tall,
        { backgroundColor: fill },
        style,
      ]}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden color={text} /> : icon && <Icon name={icon} size={20} color={text} />}
      <Text variant={variant} color={text} centered style={[styles.title, isLink && styles.underlined]}>
        {title}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.sm, maxWidth: "100%" },
  tall: { minHeight: sizes.control + space.xs, padding: space.md, borderRadius: radii.card },
  compact: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderRadius: radii.card },
  link: { gap: space.xs },
  title: { flexShrink: 1 },
  underlined: { textDecorationLine: "underline" },
});
