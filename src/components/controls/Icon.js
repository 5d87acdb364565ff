import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { colors, sizes } from "../../data/theme";

/** Decorative: the control around it carries the name. */
export const Icon = ({ name, size = sizes.icon, color = colors.ink, style }) => (
  <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} style={style} />
);

export const ICON_FONT = MaterialCommunityIcons.font;
