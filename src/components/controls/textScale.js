import { PixelRatio } from "react-native";

/** How much larger than usual the user has asked text to be. Layouts use it to decide when to wrap. */
export const textScale = PixelRatio.getFontScale();

/** A phone enlarges text by itself. */
export const scaledType = (type) => type;
