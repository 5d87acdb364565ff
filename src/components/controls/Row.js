import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, space } from "../../data/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/**
 * A tinted row. With `onPress` it is a button that ends in an arrow, or in `end`, which is only for show.
 * `actions` are controls of their own, beside the button. `children` go under the subtitle.
 */
export const Row = ({ icon, leading, title, subtitle, end, actions, quiet, onPress, style, children, ...props }) => {
  const Body = onPress ? Touchable : View;
  return (
    <View style={[styles.row, quiet && styles.quiet, !!actions && styles.withActions, style]}>
      <Body style={styles.body} {...(onPress && { onPress })} {...props}>
        {icon ? <Icon name={icon} /> : leading}
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          {!!subtitle && (
            <Text variant="small" muted>
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {end !== undefined ? end : onPress && !actions && <Icon name="arrow-top-right" size={20} />}
      </Body>
      {actions}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderRadius: radii.card, backgroundColor: colors.row },
  quiet: { backgroundColor: colors.input },
  withActions: { paddingRight: space.sm },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: sizes.control + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
