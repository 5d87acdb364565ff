// A plan is a product in the form that SHOWCASE uses: its fields, with dates given as days before today.
import { PRODUCT_TYPES } from "../../data/categories.js";
import { INVENTED_BRANDS, INVENTED_PLACES, SHOWCASE } from "../../data/showcase.js";

const MOODS = "Velvet Silk Dewy Matte Sheer Radiant Calm Pure Fresh Bold Airy Crème Golden Midnight Everyday".split(
  " "
);
const FINISHES = "Glow Touch Veil Bloom Mist Drop Ritual Dream Studio Balance Comfort Lumière".split(" ");
const SHADES = "Rose Coral Mauve Honey Cocoa Berry Sand Plum Amber Peach Olive Ruby Fawn Lilac".split(" ");
const HOUSES = "Beauty Paris Studio Botanics Atelier Seoul".split(" ");
const NOTES = [
  "Creases by noon without primer.",
  "Better in winter.",
  "A sample first, then the full size.",
  "Smells of roses.",
];
const PLACES = [...INVENTED_PLACES, ...INVENTED_PLACES, "Bathroom", "Car", "Gym bag", "Travel pouch"];
const TYPES = Object.keys(PRODUCT_TYPES);

const titleOf = (type) => type.replace(/[A-Z]/g, " $&").replace(/^./, (letter) => letter.toUpperCase());

const inventColor = ({ between }) => {
  const red = between(90, 245);
  const channels = [red, between(30, red - 25), between(35, red - 15)];
  return `#${channels.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`;
};

const inventPlan = (random) => {
  const { pick, chance, between } = random;
  const type = pick(TYPES);
  const { area, pao } = PRODUCT_TYPES[type];
  const opened = chance(0.75) ? between(10, 700) : undefined;
  return {
    name: `${pick(MOODS)} ${pick(FINISHES)} ${titleOf(type)}`,
    brand: `${pick(INVENTED_BRANDS)} ${pick(HOUSES)}`,
    type,
    ...(area && { shade: `${pick(SHADES)} ${between(1, 60)}`, shadeColor: inventColor(random) }),
    priceMinor: chance(0.92) ? between(4, 90) * 100 - 1 : null,
    currency: chance(0.9) ? "USD" : "EUR",
    storage: pick(PLACES),
    notes: chance(0.3) ? pick(NOTES) : null,
    paoMonths: pao ?? null,
    goalUses: opened && chance(0.05) ? between(2, 12) * 10 : null,
    opened,
    idle: opened && Math.ceil(opened * random.next() ** 3),
    uses: 0,
  };
};

/** Shares out `total` so that a few products get most of it, as in a real collection. */
const shareUses = (plans, total, random) => {
  const weights = plans.map(() => random.next() ** 3);
  const sum = weights.reduce((all, weight) => all + weight, 0);
  let given = 0;
  let reached = 0;
  plans.forEach((plan, index) => {
    reached += weights[index];
    plan.uses = Math.round((total * reached) / sum) - given;
    given += plan.uses;
  });
};

/** The showcase, then invented products up to `products`, which get whatever is left of `uses`. */
export const planProducts = ({ products, uses, favouriteUses }, random) => {
  const showcase = SHOWCASE.slice(0, products).map((plan, index) =>
    index === 0 && favouriteUses ? { ...plan, uses: favouriteUses, opened: 1000 } : plan
  );
  const invented = Array.from({ length: products - showcase.length }, () => inventPlan(random));
  const left = uses - showcase.reduce((sum, plan) => sum + (plan.uses ?? 0), 0);
  shareUses(
    invented.filter(({ opened }) => opened),
    Math.max(0, left),
    random
  );
  return [...showcase, ...invented];
};
