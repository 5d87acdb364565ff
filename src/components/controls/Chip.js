import { StyleSheet } from "react-native";
import { colors, radii, space } from "../../data/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const STATE_OF_ROLE = { radio: "aria-checked", checkbox: "aria-checked", tab: "aria-selected" };

/** `role` is "button" for a suggestion, else "radio", "checkbox" or "tab". */
export const Chip = ({ title, selected = false, role = "button", icon, style, ...props }) => (
  <Touchable
    role={role}
    {...(role in STATE_OF_ROLE && { [STATE_OF_ROLE[role]]: selected })}
    style={[styles.chip, selected && styles.selected, style]}
    {...props}
  >
    {icon && <Icon name={icon} size={16} />}
    <Text variant={selected ? "smallStrong" : "small"} centered style={styles.title}>
      {title}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    maxWidth: "100%",
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  selected: { borderColor: colors.ink, backgroundColor: colors.blush },
  title: { flexShrink: 1 },
});
