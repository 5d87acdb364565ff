export const CATEGORIES = ["makeup", "skincare", "sunscreen", "fragrance", "haircare", "nail", "tool"];

export const CATEGORY_ICONS = {
  makeup: "lipstick",
  skincare: "lotion-outline",
  sunscreen: "white-balance-sunny",
  fragrance: "spray",
  haircare: "hair-dryer-outline",
  nail: "hand-back-right-outline",
  tool: "brush",
};

/** `pao` is the period in months that such packaging commonly shows; `area` groups shades. */
export const PRODUCT_TYPES = {
  foundation: { category: "makeup", area: "face", pao: 12 },
  concealer: { category: "makeup", area: "face", pao: 12 },
  primer: { category: "makeup", area: "face", pao: 12 },
  powder: { category: "makeup", area: "face", pao: 24 },
  blush: { category: "makeup", area: "face", pao: 24 },
  bronzer: { category: "makeup", area: "face", pao: 24 },
  highlighter: { category: "makeup", area: "face", pao: 24 },
  settingSpray: { category: "makeup", area: "face", pao: 12 },
  eyeshadow: { category: "makeup", area: "eyes", pao: 24 },
  palette: { category: "makeup", area: "eyes", pao: 24 },
  eyeliner: { category: "makeup", area: "eyes", pao: 6 },
  mascara: { category: "makeup", area: "eyes", pao: 6 },
  brow: { category: "makeup", area: "eyes", pao: 12 },
  lipstick: { category: "makeup", area: "lips", pao: 18 },
  lipGloss: { category: "makeup", area: "lips", pao: 12 },
  lipLiner: { category: "makeup", area: "lips", pao: 24 },
  cleanser: { category: "skincare", pao: 12 },
  toner: { category: "skincare", pao: 12 },
  serum: { category: "skincare", pao: 6 },
  moisturiser: { category: "skincare", pao: 12 },
  eyeCream: { category: "skincare", pao: 6 },
  exfoliant: { category: "skincare", pao: 12 },
  mask: { category: "skincare", pao: 12 },
  faceOil: { category: "skincare", pao: 12 },
  lipBalm: { category: "skincare", area: "lips", pao: 12 },
  bodyCare: { category: "skincare", pao: 12 },
  faceSunscreen: { category: "sunscreen", pao: 12 },
  bodySunscreen: { category: "sunscreen", pao: 12 },
  perfume: { category: "fragrance", pao: 36 },
  bodyMist: { category: "fragrance", pao: 24 },
  shampoo: { category: "haircare", pao: 12 },
  conditioner: { category: "haircare", pao: 12 },
  hairTreatment: { category: "haircare", pao: 12 },
  styling: { category: "haircare", pao: 24 },
  polish: { category: "nail", area: "nails", pao: 24 },
  nailCare: { category: "nail", area: "nails", pao: 24 },
  brush: { category: "tool" },
  sponge: { category: "tool" },
  device: { category: "tool" },
};

export const typesIn = (category) =>
  Object.keys(PRODUCT_TYPES).filter((type) => PRODUCT_TYPES[type].category === category);

export const SIZE_UNITS = ["ml", "g", "oz"];

export const ARCHIVE_REASONS = ["finished", "expired", "decluttered"];
