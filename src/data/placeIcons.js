const KIND_ICONS = { car: "car-outline", bathroom: "shower-head" };

// By folded words in English, Spanish and Polish.
const WORD_ICONS = [
  [/\b(fridge|nevera|refrigerador|frigorifico|lodowk)/, "fridge-outline"],
  [/\b(suitcase|travel|maleta|viaje|walizk|podroz)/, "bag-suitcase-outline"],
  [/(bag|purse|pouch|backpack)\b|\b(bols[oa]|neceser|mochila|torb|torebk|kosmetyczk|plecak)/, "bag-personal-outline"],
  [/\b(bed|dormitorio|mesita|sypialn)/, "bed-outline"],
  [/\b(box|bin|caja|pudel)/, "package-variant-closed"],
  [/\b(desk|office|escritorio|oficina|biur)/, "desk"],
];

export const placeIcon = ({ key, kind }) =>
  KIND_ICONS[kind] ?? WORD_ICONS.find(([words]) => words.test(key))?.[1] ?? "dresser-outline";
