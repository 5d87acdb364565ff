import { PACKAGING, PACKAGING_COLORS, PACKAGING_PARTS } from "../../data/showcase.js";
import { encodePng } from "./png.js";

// Each part is a rounded box on a grid of 100: [paint, centre x, top, width, height, radius, { taper, slant }].
// `taper` narrows it towards the bottom and `slant` cuts its top at an angle.
// prettier-ignore
const OUTLINES = {
  lipstick: [["shade", 50, 8, 17, 34, 4, { slant: 0.6 }], ["gold", 50, 38, 23, 20, 1], ["dark", 50, 56, 29, 36, 3]],
  wand: [["shade", 50, 40, 17, 53, 5], ["gold", 50, 7, 15, 35, 3]],
  compact: [["dark", 50, 14, 72, 72, 36], ["shade", 50, 21, 58, 58, 29]],
  palette: [["dark", 50, 24, 82, 52, 6], ["shade", 25, 31, 20, 38, 4], ["gold", 50, 31, 20, 38, 4], ["bristle", 75, 31, 20, 38, 4]],
  jar: [["shade", 50, 41, 68, 38, 10], ["gold", 50, 24, 62, 18, 4], ["label", 50, 53, 34, 13, 2]],
  tube: [["dark", 50, 74, 23, 17, 3], ["shade", 50, 10, 46, 66, 2, { taper: 0.42 }], ["label", 50, 27, 19, 19, 9.5]],
  dropper: [["dark", 50, 7, 12, 24, 6], ["gold", 50, 27, 21, 15, 2], ["shade", 50, 41, 38, 51, 8], ["label", 50, 57, 26, 21, 2]],
  flacon: [["gold", 50, 26, 12, 12, 1], ["dark", 50, 12, 24, 17, 4], ["shade", 50, 36, 58, 53, 9], ["label", 50, 53, 30, 19, 2]],
  polish: [["dark", 50, 10, 17, 42, 4], ["shade", 50, 50, 44, 40, 12]],
  brush: [["bristle", 50, 6, 28, 34, 13, { taper: 0.4 }], ["shade", 50, 48, 13, 46, 5, { taper: 0.3 }], ["gold", 50, 33, 15, 18, 1]],
  pump: [["dark", 50, 8, 11, 12, 2], ["dark", 50, 17, 23, 19, 3], ["shade", 50, 34, 42, 58, 8], ["label", 50, 54, 27, 21, 2]],
};

const channelsOf = (hex) => [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));

const distanceTo =
  ([, centre, top, width, height, radius, { taper = 0, slant = 0 } = {}]) =>
  (x, y) => {
    const halfWidth = (width / 2) * (1 - (taper * (y - top)) / height);
    const outX = Math.abs(x - centre) - halfWidth + radius;
    const outY = Math.abs(y - top - height / 2) - height / 2 + radius;
    const toBox =
      Math.sqrt(Math.max(outX, 0) ** 2 + Math.max(outY, 0) ** 2) + Math.min(Math.max(outX, outY), 0) - radius;
    return slant ? Math.max(toBox, top + slant * (centre + width / 4 - x) - y) : toBox;
  };

const paintPart = (pixels, side, part, color) => {
  const [, centre, top, width, height] = part;
  const scale = side / 100;
  const distance = distanceTo(part);
  for (let y = Math.floor(top * scale) - 1; y <= (top + height) * scale; y++) {
    for (let x = Math.floor((centre - width / 2) * scale) - 1; x <= (centre + width / 2) * scale; x++) {
      const cover = Math.min(1, 0.5 - distance((x + 0.5) / scale, (y + 0.5) / scale) * scale);
      if (cover <= 0) continue;
      const at = (y * side + x) * 4;
      const alpha = cover + (pixels[at + 3] / 255) * (1 - cover);
      for (let channel = 0; channel < 3; channel++) {
        pixels[at + channel] += ((color[channel] - pixels[at + channel]) * cover) / alpha;
      }
      pixels[at + 3] = alpha * 255;
    }
  }
};

/** A drawing of a product as a square PNG with a clear background. */
export const drawPackshot = ({ type, category, shadeColor }, side) => {
  const outline = OUTLINES[Object.keys(PACKAGING).find((name) => PACKAGING[name].includes(type))];
  const paints = { ...PACKAGING_PARTS, shade: shadeColor ?? PACKAGING_COLORS[category] };
  const pixels = new Uint8ClampedArray(side * side * 4);
  for (const part of outline) paintPart(pixels, side, part, channelsOf(paints[part[0]]));
  return encodePng(pixels, side);
};
