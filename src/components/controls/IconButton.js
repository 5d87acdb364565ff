import { StyleSheet } from "react-native";
import { radii, sizes } from "../../data/theme";
import { CountDot } from "./CountDot";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export const IconButton = ({ icon, label, fill, color, iconSize, count, style, ...props }) => (
  <Touchable label={label} style={[styles.button, fill && { backgroundColor: fill }, style]} {...props}>
    <Icon name={icon} color={color} size={iconSize} />
    <CountDot count={count} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
});
