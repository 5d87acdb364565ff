import { toTensor } from "./raster.js";
import { heightAt } from "./textLines.js";

/** Both text models take blue, green and red, from -1 to 1. */
export const TEXT_PLANES = [2, 1, 0].map((channel) => ({ channel, mean: 0.5, deviation: 0.5 }));

const HEIGHT = 48;
const WIDEST = 3200;
// The detector marks only the core of a line.
const THICKNESSES = 2.2;
const WRAP_RADIANS = 0.9;

// Letters crowd together where a label turns away round its bottle, so the ends of a line are spread the most.
const unrolled = (along) => 0.5 + Math.sin((2 * along - 1) * WRAP_RADIANS) / (2 * Math.sin(WRAP_RADIANS));

/** A line of the page's map, cut from its picture and straightened into the strip that the recogniser takes. */
export const stripOf = ({ picture, map }, line) => {
  const tall = line.thickness * THICKNESSES;
  const from = line.left - line.thickness;
  const long = line.right + line.thickness - from;
  const width = Math.min(WIDEST, Math.ceil((long / tall) * HEIGHT));
  const locate = (column, row) => {
    const x = from + long * unrolled((column + 0.5) / width);
    const y = heightAt(line, x) + ((row + 0.5) / HEIGHT - 0.5) * tall;
    return { x: ((x + 0.5) * picture.width) / map.width - 0.5, y: ((y + 0.5) * picture.height) / map.height - 0.5 };
  };
  return toTensor(picture, { width, height: HEIGHT, planes: TEXT_PLANES, locate });
};
