import font from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf";
import createIconSet from "@expo/vector-icons/createIconSet";
import { memo } from "react";
import glyphs from "../../data/icons.json";
import { colors, sizes } from "../../data/theme";

const Glyph = createIconSet(glyphs, "material-community", font);

const Mark = ({ name, size = sizes.icon, color = colors.ink, style }) => (
  <Glyph aria-hidden name={name} size={size} color={color} style={style} />
);

/** Decorative: the control around it carries the name. After naming a new icon, run `npm run icons`. */
export const Icon = memo(Mark);

export const ICON_FONT = Glyph.font;
