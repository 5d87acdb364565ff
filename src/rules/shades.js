import { convertRgbToLab65, differenceCiede2000 } from "culori";
import { PRODUCT_TYPES } from "../data/categories.js";
import { chunksOf, groupBy, oncePer } from "../utils/collections.js";

const SHADE_AREAS = ["lips", "face", "eyes", "nails"];

export const areaOf = ({ type, category }) => PRODUCT_TYPES[type]?.area ?? (category === "nail" ? "nails" : null);

/** `#A84`, `a8424c` and the like as lower-case `#rrggbb`, or null. */
export const readHexColor = (text) => {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/.exec(text.trim().toLowerCase())?.[1];
  return digits ? `#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}` : null;
};

const labOf = (hex) => {
  const rgb = parseInt(hex.slice(1), 16);
  return convertRgbToLab65({ r: (rgb >> 16) / 255, g: ((rgb >> 8) & 255) / 255, b: (rgb & 255) / 255 });
};

const FAMILIES = ["nude", "orange", "red", "purple", "blue", "green", "grey"];

// Hue is CIELAB's, in degrees, where red is near 35 and yellow near 100.
const familyOf = (hue, chroma) => {
  if (chroma < 5) return "grey";
  if (hue < 44 || hue >= 345) return "red";
  if (hue < 105) return chroma < 58 ? "nude" : "orange";
  if (hue < 195) return "green";
  return hue < 298 ? "blue" : "purple";
};

const measure = oncePer((product) => {
  const lab = labOf(product.shadeColor);
  const hue = ((Math.atan2(lab.b, lab.a) * 180) / Math.PI + 360) % 360;
  const chroma = Math.hypot(lab.a, lab.b);
  return { product, lab, hue, family: FAMILIES.indexOf(familyOf(hue, chroma)) };
});

// Reds straddle 0°, so the wheel is cut where they begin.
const hueRank = ({ hue }) => (hue + 15) % 360;

/** Rows of `columns` products: family by family, light to dark going down, and by hue going across. */
export const shadeRows = (products, columns) => {
  const ordered = products.map(measure).sort((a, b) => a.family - b.family || b.lab.l - a.lab.l);
  const isCrowded = ordered.length > columns * columns * 2;
  return chunksOf(ordered, columns).map((row) =>
    (isCrowded ? row.sort((a, b) => a.family - b.family || hueRank(a) - hueRank(b)) : row).map(({ product }) => product)
  );
};

const ciede2000 = differenceCiede2000();

// CIEDE2000 divides a difference in lightness by at most this, which bounds the distance from below.
const MOST_LIGHTNESS_WEIGHT = 1.75;

/** The `limit` products nearest in colour to `target`, as `{ product, distance }` by CIEDE2000. */
export const closestShades = (target, products, limit) => {
  const { lab } = measure(target);
  const closest = [];
  for (const product of products) {
    const other = measure(product).lab;
    const farthest = closest.length < limit ? Infinity : closest[limit - 1].distance;
    if (product.id === target.id || Math.abs(other.l - lab.l) / MOST_LIGHTNESS_WEIGHT > farthest) continue;
    const distance = ciede2000(lab, other);
    if (distance >= farthest) continue;
    const place = closest.findIndex((match) => match.distance > distance);
    closest.splice(place < 0 ? closest.length : place, 0, { product, distance });
    closest.splice(limit);
  }
  return closest;
};

/** Side by side, a distance near 2 is just noticeable and one past 10 reads as another colour. */
export const likenessOf = (distance) => {
  if (distance === 0) return "same";
  if (distance < 2) return "nearlySame";
  if (distance < 5) return "close";
  return distance < 10 ? "similar" : "different";
};

/** The areas that these products cover, each with its types, in the catalogue's order. */
export const shadeGroups = (products) => {
  const byArea = groupBy(products, areaOf);
  return SHADE_AREAS.filter((area) => byArea.has(area)).map((area) => {
    const types = new Set(byArea.get(area).map(({ type }) => type));
    return { area, types: Object.keys(PRODUCT_TYPES).filter((type) => types.has(type)) };
  });
};

export const isInGroup = (product, { area, type }) =>
  (!area || areaOf(product) === area) && (!type || product.type === type);
