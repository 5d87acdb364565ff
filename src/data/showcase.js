// The invented products that every invented collection starts with. No brand here is meant to be a real one.

export const INVENTED_BRANDS = [
  "Lumen",
  "Maison Ève",
  "Noir & Co",
  "Calma",
  "Solenne",
  "Fern Lab",
  "Oriel",
  "Petal Row",
];

export const INVENTED_PLACES = ["Vanity drawer", "Skincare fridge", "Work bag", "Bedside table", "Backup box"];

const [VANITY, FRIDGE, BAG, BEDSIDE, BOX] = INVENTED_PLACES;

/** The outline that each type is drawn with. */
export const PACKAGING = {
  lipstick: ["lipstick", "lipBalm"],
  wand: ["mascara", "lipGloss", "concealer", "eyeliner", "brow", "lipLiner"],
  compact: ["eyeshadow", "blush", "bronzer", "highlighter", "powder", "sponge"],
  palette: ["palette"],
  jar: ["moisturiser", "eyeCream", "mask", "hairTreatment", "bodyCare"],
  tube: ["faceSunscreen", "bodySunscreen", "cleanser", "primer", "conditioner", "exfoliant", "styling"],
  dropper: ["serum", "faceOil", "nailCare"],
  flacon: ["perfume"],
  polish: ["polish"],
  brush: ["brush", "device"],
  pump: ["foundation", "toner", "shampoo", "settingSpray", "bodyMist"],
};

/** The colour of the packaging, for products that have no shade. */
export const PACKAGING_COLORS = {
  makeup: "#d9b8c4",
  skincare: "#c5dbce",
  sunscreen: "#f2b84e",
  fragrance: "#e8b9a0",
  haircare: "#b9c8e0",
  nail: "#f0d5b0",
  tool: "#e0a899",
};

export const PACKAGING_PARTS = { dark: "#1c1717", gold: "#d8b27a", label: "#fbf1ec", bristle: "#6e5448" };

// `opened` and `idle` are days since it was opened and last used. `finished` is days since it was archived.
// prettier-ignore
export const SHOWCASE = [
  { name: "Velvet Lip Colour", brand: "Maison Ève", type: "lipstick", shade: "Rosewood", shadeColor: "#a8434b", priceMinor: 2700, storage: "Car", opened: 62, paoMonths: 9, uses: 35, goalCostMinor: 50, size: 3.5, sizeUnit: "g", rating: 5, notes: "The one for days when nothing else looks right. Lasts through lunch." },
  { name: "Second Skin Foundation", brand: "Lumen", type: "foundation", shade: "240W", shadeColor: "#d7a67b", priceMinor: 3900, storage: VANITY, opened: 165, paoMonths: 6, uses: 74, goalUses: 100, size: 30, sizeUnit: "ml", rating: 4 },
  { name: "Lash Lift Mascara", brand: "Noir & Co", type: "mascara", shade: "Black", shadeColor: "#241f20", priceMinor: 2200, storage: VANITY, opened: 98, paoMonths: 3, uses: 71, previous: 24 },
  { name: "Barrier Cream", brand: "Calma", type: "moisturiser", priceMinor: 2200, storage: "Bathroom", opened: 92, paoMonths: 12, uses: 87, size: 50, sizeUnit: "ml", rating: 5, ingredientsText: "Aqua, Glycerin, Squalane, Cetearyl Alcohol, Ceramide NP, Panthenol, Phenoxyethanol" },
  { name: "Daily Fluid SPF 50", brand: "Solenne", type: "faceSunscreen", priceMinor: 1800, storage: "Car", opened: 70, paoMonths: 12, uses: 59, goalUses: 61, size: 50, sizeUnit: "ml" },
  { name: "Cloud Blush", brand: "Petal Row", type: "blush", shade: "Apricot", shadeColor: "#e58f7c", priceMinor: 2400, storage: VANITY, opened: 210, paoMonths: 24, uses: 96, goalUses: 80 },
  { name: "Milk Cleanser", brand: "Calma", type: "cleanser", priceMinor: 1600, storage: BEDSIDE, opened: 120, paoMonths: 12, uses: 112, size: 150, sizeUnit: "ml" },
  { name: "Morning C Serum", brand: "Fern Lab", type: "serum", priceMinor: 4800, storage: FRIDGE, opened: 58, paoMonths: 3, uses: 44, goalCostMinor: 75, size: 30, sizeUnit: "ml", notes: "Stop if it turns dark orange." },
  { name: "Fig & Cedar", brand: "Oriel", type: "perfume", priceMinor: 9500, storage: BEDSIDE, opened: 330, paoMonths: 36, uses: 118, size: 50, sizeUnit: "ml", ingredientsText: "Alcohol Denat., Parfum (Fragrance), Aqua, Linalool, Limonene" },
  { name: "Feather Brow Gel", brand: "Noir & Co", type: "brow", shade: "Soft Brown", shadeColor: "#6f4e3d", priceMinor: 1500, storage: VANITY, opened: 140, paoMonths: 12, uses: 90 },
  { name: "Taupe Single Shadow", brand: "Lumen", type: "eyeshadow", shade: "Taupe", shadeColor: "#8a6a5a", priceMinor: 1600, storage: VANITY, opened: 430, paoMonths: 24, uses: 4, idle: 94 },
  { name: "Dusk Palette", brand: "Maison Ève", type: "palette", shade: "Plum", shadeColor: "#7a4468", priceMinor: 5400, storage: VANITY, opened: 280, paoMonths: 24, uses: 7, idle: 48, goalUses: 30 },
  { name: "Satin Lipstick", brand: "Lumen", type: "lipstick", shade: "Old Rose", shadeColor: "#a5464f", priceMinor: 2100, storage: BAG, opened: 240, paoMonths: 18, uses: 19, idle: 6 },
  { name: "Tinted Balm", brand: "Calma", type: "lipBalm", shade: "Brick", shadeColor: "#c1554d", priceMinor: 900, storage: BAG, opened: 150, paoMonths: 12, uses: 64, idle: 2 },
  { name: "Glass Gloss", brand: "Petal Row", type: "lipGloss", shade: "Peony", shadeColor: "#dc9fa6", priceMinor: 1400, storage: BAG, opened: 190, paoMonths: 12, uses: 23, idle: 9 },
  { name: "Soft Focus Concealer", brand: "Lumen", type: "concealer", shade: "Light Sand", shadeColor: "#e8c4a2", priceMinor: 2000, storage: VANITY, opened: 110, paoMonths: 12, uses: 52, idle: 2 },
  { name: "Riviera Bronzer", brand: "Solenne", type: "bronzer", shade: "Terra", shadeColor: "#c4885c", priceMinor: 3200, currency: "EUR", storage: VANITY, opened: 200, paoMonths: 24, uses: 28, idle: 12 },
  { name: "Gel Shine Polish", brand: "Petal Row", type: "polish", shade: "Cherry", shadeColor: "#b8302e", priceMinor: 1100, storage: BEDSIDE, opened: 300, paoMonths: 24, uses: 14, idle: 5 },
  { name: "Repair Hair Mask", brand: "Fern Lab", type: "hairTreatment", priceMinor: 2800, storage: VANITY, opened: 170, paoMonths: 12, uses: 22, idle: 4 },
  { name: "Tapered Cheek Brush", brand: "Oriel", type: "brush", priceMinor: 2600, storage: VANITY, opened: 350, uses: 131, idle: 2 },
  { name: "Velvet Lip Colour", brand: "Maison Ève", type: "lipstick", shade: "Mulberry", shadeColor: "#7b2335", priceMinor: 2700, storage: BOX, paoMonths: 9 },
  { name: "Barrier Cream", brand: "Calma", type: "moisturiser", priceMinor: 2200, storage: BOX, paoMonths: 12 },
  { name: "Gel Shine Polish", brand: "Petal Row", type: "polish", shade: "Midnight", shadeColor: "#3e4f7a", priceMinor: 1100, storage: BOX, paoMonths: 24 },
  { name: "Moonlit Highlighter", brand: "Oriel", type: "highlighter", shade: "Pearl", shadeColor: "#f1dac4", priceMinor: 0, storage: BOX, paoMonths: 24, notes: "A birthday present." },
  { name: "Lash Lift Mascara", brand: "Noir & Co", type: "mascara", shade: "Black", shadeColor: "#241f20", priceMinor: 2000, opened: 205, paoMonths: 3, uses: 83, finished: 99, rating: 4, repurchaseNote: "Buy again. No flakes." },
  { name: "Night Oil", brand: "Fern Lab", type: "faceOil", priceMinor: 3600, opened: 340, paoMonths: 6, uses: 102, finished: 150 },
];
