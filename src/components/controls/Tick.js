import { colors } from "../../data/theme";
import { Icon } from "./Icon";

/** The mark at the end of a row whose role is checkbox or radio. */
export const Tick = ({ checked }) => (
  <Icon name={checked ? "check-circle" : "circle-outline"} size={28} color={checked ? colors.ink : colors.border} />
);
