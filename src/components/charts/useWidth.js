import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { sizes, space } from "../../data/theme";

/** `[width, onLayout]`. Until it is measured the width is the page column's, so the first frame is already drawn. */
export const useWidth = () => {
  const column = Math.min(useWindowDimensions().width, sizes.column) - 2 * space.gutter;
  const [measured, setMeasured] = useState(0);
  return [measured || column, ({ nativeEvent }) => setMeasured(nativeEvent.layout.width)];
};
