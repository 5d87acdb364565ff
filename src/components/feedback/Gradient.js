import { LinearGradient } from "expo-linear-gradient";
import { tones } from "../../data/theme";

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A view filled with a tone of the theme. */
export const Gradient = ({ tone, ...props }) => (
  <LinearGradient colors={tones[tone].fill} start={TOP_LEFT} end={BOTTOM_RIGHT} {...props} />
);
