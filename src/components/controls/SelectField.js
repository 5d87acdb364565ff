import { StyleSheet } from "react-native";
import { sizes, space } from "../../data/theme";
import { FieldFrame } from "./FieldFrame";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Looks like a field, and opens a list or picker when pressed. */
export const SelectField = ({ label, value, placeholder, icon = "chevron-down", onPress, ...frame }) => (
  <FieldFrame label={label} {...frame}>
    <Touchable label={`${label}: ${value || placeholder}`} onPress={onPress} style={styles.select}>
      <Text muted={!value} numberOfLines={1} style={styles.value}>
        {value || placeholder}
      </Text>
      {icon && <Icon name={icon} size={20} />}
    </Touchable>
  </FieldFrame>
);

const styles = StyleSheet.create({
  select: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.control - 2,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  value: { flex: 1 },
});
