// Products drawn on a 64-unit square, for those with no photo. A drawing is a list of [paint, path], back to front.

export const ART_SIZE = 64;

export const PAINTS = {
  ink: "#1D1918",
  gold: "#D9B279",
  brass: "#B98F54",
  cream: "#FFF7F1",
  glass: "#E6D3CE",
  wood: "#EBCFA8",
  shine: "#FFFFFF59",
  shadow: "#00000026",
  outline: "#00000024",
  rose: "#A8424C",
  pink: "#E08A94",
  coral: "#E58F7B",
  beige: "#DBA87C",
  bronze: "#B3764A",
  taupe: "#8A6A58",
  pearl: "#EFCDA4",
  sage: "#B5CFC0",
  sky: "#A9C6D8",
  amber: "#D2914A",
  sun: "#F3B445",
  lilac: "#BFA3CB",
  berry: "#8E2B45",
};

/** Stands for the product's own shade in a drawing. */
export const SHADE = "shade";

/** A rectangle centred on `x`, with its own radius at the top and at the bottom. */
const box = (y, width, height, top = 0, bottom = top, x = 32) => {
  const corner = (radius, dx, dy) => `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const side = height - top - bottom;
  return `M${x - width / 2 + top} ${y}h${width - 2 * top}${corner(top, 1, 1)}v${side}${corner(bottom, -1, 1)}h${2 * bottom - width}${corner(bottom, -1, -1)}v${-side}${corner(top, 1, -1)}z`;
};
const disc = (x, y, radius) => box(y - radius, 2 * radius, 2 * radius, radius, radius, x);
const glint = (x, y, height) => box(y, 2, height, 1, 1, x);

const TUBE = "M20 12h24l-4.4 33.5a2 2 0 0 1-2 1.5H26.4a2 2 0 0 1-2-1.5z";

export const DRAWINGS = {
  lipstick: [
    [SHADE, "M27 27V15.5q0-1.3 1-2.1l6.8-5.7q2.2-1.4 2.2 1.3V27z"],
    ["gold", box(26, 14, 11, 1, 0)],
    ["ink", box(36, 18, 21, 1.5, 2.5)],
    ["shine", glint(29.5, 16.5, 7.5) + glint(28, 28, 6)],
  ],
  gloss: [
    [SHADE, box(25, 13, 32, 1, 5)],
    ["gold", box(7, 11, 18, 2.5, 0)],
    ["brass", box(23, 13, 3, 1, 0)],
    ["shine", glint(29, 30, 20) + glint(29.5, 10, 10)],
  ],
  mascara: [
    ["ink", box(21, 11, 36, 1, 4, 26) + box(22, 1.6, 14, 0, 0, 40)],
    ["gold", box(17, 7, 4, 1, 0, 26) + box(35, 9, 22, 1, 3.5, 40)],
    [SHADE, "M40 7l2 3h-1l2.3 3h-1.3l2 3h-1.5l1.5 3h-1.8l1 3-3.2 2-3.2-2 1-3H36l1.5-3H36l2-3h-1.3l2.3-3h-1z"],
    ["shine", glint(23.5, 26, 20) + glint(38, 38, 12)],
  ],
  pencil: [
    ["wood", "M32 7l4.5 14h-9z"],
    [SHADE, `M32 6.5l2.2 7h-4.4z${box(20.5, 9, 28)}`],
    ["gold", box(47, 9, 10, 0, 3)],
    ["shine", glint(30, 24, 19)],
  ],
  foundation: [
    ["ink", box(8, 10, 15, 2, 0)],
    ["gold", box(21, 13, 4, 1, 0)],
    [SHADE, box(24.5, 24, 32, 5, 4)],
    ["cream", box(35, 15, 12, 1.5)],
    ["shadow", box(38.5, 9, 1.5, 0.75) + box(42, 6, 1.5, 0.75)],
  ],
  concealer: [
    [SHADE, box(27, 15, 29, 1, 3)],
    ["ink", box(8, 15, 19, 2.5, 0)],
    ["gold", box(25, 15, 3)],
    ["shine", glint(28, 32, 19)],
  ],
  compact: [
    ["ink", disc(32, 32, 22)],
    ["gold", disc(32, 32, 18.7)],
    [SHADE, disc(32, 32, 17.5)],
    ["shine", "M19 29a13.5 13.5 0 0 1 10-10 1 1 0 0 1 .5 2 11.5 11.5 0 0 0-8.5 8.5 1 1 0 0 1-2-.5z"],
  ],
  palette: [
    ["ink", box(15, 48, 34, 4)],
    [SHADE, [18, 32, 46].map((x) => disc(x, 24.8, 5.5) + disc(x, 39.2, 5.5)).join("")],
    ["shine", disc(18, 24.8, 5.5) + disc(46, 24.8, 5.5) + disc(32, 39.2, 5.5)],
    ["shine", disc(18, 24.8, 5.5)],
    ["shadow", disc(46, 39.2, 5.5) + disc(32, 39.2, 5.5)],
  ],
  tube: [
    [SHADE, TUBE],
    ["gold", box(9, 24, 3.5, 1, 0)],
    ["ink", box(47, 14, 9, 0, 2)],
    ["cream", box(22, 11, 13, 1.5)],
  ],
  sunscreen: [
    [SHADE, TUBE],
    ["brass", box(9, 24, 3.5, 1, 0) + box(47, 14, 9, 0, 2)],
    [
      "cream",
      disc(32, 27, 4) +
        [0, 1, 2, 3, 4, 5, 6, 7]
          .map((step) => disc(32 + 6.8 * Math.cos((step * Math.PI) / 4), 27 + 6.8 * Math.sin((step * Math.PI) / 4), 1))
          .join(""),
    ],
  ],
  jar: [
    [SHADE, box(28, 38, 21, 3, 7)],
    ["gold", box(16, 36, 11, 3, 1)],
    ["brass", box(26.5, 32, 2)],
    ["cream", box(34, 18, 9, 1.5)],
    ["shine", box(19, 12, 2, 1, 1, 24)],
  ],
  dropper: [
    ["ink", box(7, 7, 12, 3.5, 0)],
    ["gold", box(17, 12, 9, 1.5, 0)],
    [SHADE, box(25.5, 22, 31, 7, 3.5)],
    ["cream", box(36, 22, 13)],
    ["shadow", box(40, 11, 1.5, 0.75) + box(43.5, 7, 1.5, 0.75)],
  ],
  pump: [
    ["ink", `M22 9.5q0-2 2-2h11.5q1.5 0 1.5 1.5v2.5h-3.5v5h-3v-5H24.5v1.5H22z`],
    ["gold", box(16, 10, 6, 1.5, 0)],
    [SHADE, box(21.5, 23, 35, 6, 4)],
    ["cream", box(32, 14, 16, 1.5)],
  ],
  bottle: [
    ["ink", box(7, 12, 9, 2, 0)],
    [SHADE, box(15.5, 21, 41, 6, 3.5)],
    ["cream", box(30, 21, 15)],
    ["shadow", box(35, 11, 1.5, 0.75) + box(38.5, 7, 1.5, 0.75)],
    ["shine", glint(25.5, 20, 7)],
  ],
  spray: [
    ["ink", box(9, 6, 7, 1.5, 0)],
    ["gold", box(15, 12, 8, 1.5, 0)],
    [SHADE, box(22.5, 17, 34, 4, 3) + disc(41, 11.5, 1) + disc(45, 8.5, 1) + disc(45, 14.5, 1) + disc(47, 11.5, 1)],
    ["shine", glint(27.5, 28, 22)],
  ],
  perfume: [
    ["glass", box(23, 34, 32, 6)],
    [SHADE, box(27, 28, 24, 3.5)],
    ["gold", box(18, 9, 5.5)],
    ["ink", box(9, 15, 10, 2.5)],
    ["cream", box(34, 14, 10, 1)],
  ],
  polish: [
    ["ink", "M29 7h6q1.3 0 1.4 1.3L37.5 30h-11l1.1-21.7Q27.7 7 29 7z"],
    ["gold", box(29, 12, 4)],
    [SHADE, "M26 33h12q5 0 6 5l1.8 13q.7 5.5-5 5.5H23.2q-5.7 0-5-5.5L20 38q1-5 6-5z"],
    ["shine", glint(24.5, 38.5, 12)],
  ],
  brush: [
    [SHADE, "M28 27l-5.5-12q-1-3 2-5.2 7.5-5.6 15 0 3 2.2 2 5.2L36 27z"],
    ["gold", box(26, 8.5, 11, 1, 0)],
    ["ink", "M27.750 37h8.5L34.3 56a2.3 2.3 0 0 1-4.6 0z"],
    ["shine", glint(30.3, 28, 7)],
  ],
  sponge: [
    [SHADE, "M32 10c6 0 16 17 16 29a16 15.5 0 0 1-32 0c0-12 10-29 16-29z"],
    ["shine", disc(25, 36, 1.6) + disc(29, 27, 1.1) + disc(27, 44, 1.1) + disc(33, 40, 0.9)],
  ],
  dryer: [
    ["ink", `M33 29h9l2.5 23a3 3 0 0 1-3 3.3h-2a3 3 0 0 1-3-2.6z${box(16, 7, 13, 1.5, 1.5, 12.5)}`],
    [SHADE, "M16 16.5l25-5a11.2 11.2 0 1 1 0 22l-25-5z"],
    ["gold", disc(43, 22.5, 5.5)],
  ],
};

/** `[drawing, paint]` by type and then by category. The paint stands in when a product has no shade colour. */
export const LOOKS = {
  makeup: ["lipstick", "rose"],
  skincare: ["jar", "sage"],
  sunscreen: ["sunscreen", "sun"],
  fragrance: ["perfume", "pink"],
  haircare: ["pump", "lilac"],
  nail: ["polish", "berry"],
  tool: ["brush", "taupe"],
  foundation: ["foundation", "beige"],
  concealer: ["concealer", "beige"],
  primer: ["tube", "lilac"],
  powder: ["compact", "beige"],
  blush: ["compact", "coral"],
  bronzer: ["compact", "bronze"],
  highlighter: ["compact", "pearl"],
  settingSpray: ["spray", "sky"],
  eyeshadow: ["compact", "taupe"],
  palette: ["palette", "bronze"],
  eyeliner: ["pencil", "ink"],
  mascara: ["mascara", "ink"],
  brow: ["pencil", "taupe"],
  lipGloss: ["gloss", "pink"],
  lipLiner: ["pencil", "rose"],
  cleanser: ["pump", "sage"],
  toner: ["bottle", "sky"],
  serum: ["dropper", "amber"],
  eyeCream: ["tube", "sky"],
  exfoliant: ["bottle", "coral"],
  mask: ["jar", "lilac"],
  faceOil: ["dropper", "sun"],
  lipBalm: ["lipstick", "pink"],
  bodyCare: ["pump", "coral"],
  bodyMist: ["spray", "pink"],
  conditioner: ["tube", "sage"],
  hairTreatment: ["dropper", "lilac"],
  styling: ["spray", "lilac"],
  nailCare: ["polish", "pearl"],
  sponge: ["sponge", "pink"],
  device: ["dryer", "pink"],
};
