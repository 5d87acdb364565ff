import { resize, toTensor, valueAt } from "./raster.js";
import { findRegions } from "./regions.js";

const SIDE = 320;
const IMAGENET = [
  { channel: 0, mean: 0.485, deviation: 0.229 },
  { channel: 1, mean: 0.456, deviation: 0.224 },
  { channel: 2, mean: 0.406, deviation: 0.225 },
];
// Even a PNG that does not compress at all stays under the 5 MB of a stored photo.
const LONGEST_SIDE = 1100;
const MARGIN = 0.04;
const SMALLEST_SUBJECT = 0.004;
// A cap or brush beside the product is kept; a speck is not.
const SMALLEST_PART = 0.2;
const EDGE = { from: 0.4, to: 0.75 };

const touchesBorder = ({ left, top, right, bottom }, { width, height }) =>
  left === 0 || top === 0 || right === width - 1 || bottom === height - 1;

/** Drops specks from the model's map and fills the holes that labels and clear glass leave. Null if nothing is left. */
export const findSubject = (map) => {
  const regions = findRegions(map, (value) => value > EDGE.from);
  const largest = regions.reduce((size, { pixels }) => Math.max(size, pixels.length), 0);
  if (largest < map.data.length * SMALLEST_SUBJECT) return null;

  const parts = regions.filter(({ pixels }) => pixels.length >= largest * SMALLEST_PART);
  const mask = { ...map, data: map.data.map((value) => Math.min(value, EDGE.from)) };
  for (const { pixels } of parts) for (const index of pixels) mask.data[index] = map.data[index];
  for (const gap of findRegions(mask, (value) => value < EDGE.to)) {
    if (!touchesBorder(gap, mask)) for (const index of gap.pixels) mask.data[index] = 1;
  }

  const extreme = (pick, side) => pick(...parts.map((part) => part[side]));
  return {
    mask,
    left: extreme(Math.min, "left") / map.width,
    top: extreme(Math.min, "top") / map.height,
    right: (extreme(Math.max, "right") + 1) / map.width,
    bottom: (extreme(Math.max, "bottom") + 1) / map.height,
  };
};

/** The subject alone on a clear ground, cropped with a small margin. Its bounds are fractions of the picture. */
export const liftSubject = (picture, { mask, left, top, right, bottom }) => {
  const span = { x: (right - left) * picture.width, y: (bottom - top) * picture.height };
  const margin = Math.max(span.x, span.y) * MARGIN;
  const step = Math.max(1, (Math.max(span.x, span.y) + 2 * margin) / LONGEST_SIDE);
  const width = Math.round((span.x + 2 * margin) / step);
  const height = Math.round((span.y + 2 * margin) / step);
  const data = new Uint8ClampedArray(width * height * 4);

  for (let row = 0; row < height; row++) {
    const y = top * picture.height - margin + (row + 0.5) * step;
    for (let column = 0; column < width; column++) {
      const x = left * picture.width - margin + (column + 0.5) * step;
      if (x < 0 || y < 0 || x > picture.width || y > picture.height) continue;
      const value = valueAt(mask, (x / picture.width) * mask.width - 0.5, (y / picture.height) * mask.height - 0.5);
      const index = (row * width + column) * 4;
      data[index + 3] = (255 * (value - EDGE.from)) / (EDGE.to - EDGE.from);
      // Clear pixels keep no colour, so the background is really gone from the file.
      if (data[index + 3] === 0) continue;
      for (let channel = 0; channel < 3; channel++)
        data[index + channel] = valueAt(picture, x - 0.5, y - 0.5, 4, channel);
    }
  }
  return { data, width, height };
};

/** Gives the product in a picture without its background, or null when no product stands out. */
export const cutOut = async (picture, models, report) => {
  const infer = await models.open("subject");
  report(0.25);
  const { data } = await infer(toTensor(resize(picture, SIDE, SIDE), { width: SIDE, height: SIDE, planes: IMAGENET }));
  report(0.9);
  const subject = findSubject({ data, width: SIDE, height: SIDE });
  return subject && liftSubject(picture, subject);
};
