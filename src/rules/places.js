import { groupBy, oncePer } from "../utils/collections.js";
import { compareText, nameKey, wordsOf } from "../utils/text.js";
import { derivedId, RECORD_TYPES } from "./recordTypes.js";

export const PLACE_KINDS = ["car", "bathroom", "other"];

const anyOf = (...patterns) => new RegExp(`(^| )(${patterns.join("|")})\\d*( |$)`);

// Folded whole words in English, Spanish and Polish. "Cars" is also how "car's" folds.
const KIND_WORDS = {
  car: anyOf(
    "cars?|vehicles?|trucks?|minivan|suv|dashboard|glove ?(box|compartment)",
    "coches?|carros?|autos?|automovil|vehiculo|camioneta|guantera|maletero",
    "samochod\\w*|auta|aucie|bagaznik\\w*"
  ),
  bathroom: anyOf(
    "\\w*bath ?room\\w*|bath(?! (and )?body)|bathtub|shower|washroom|restroom|en ?suite|powder room|wc",
    "banos?|banera|ducha|regadera|lavabo",
    "lazien\\w+|prysznic\\w*|wannie"
  ),
};

/** The kind that a place's words suggest. */
export const kindFromWords = (name) => {
  const words = wordsOf(name).join(" ");
  return Object.keys(KIND_WORDS).find((kind) => KIND_WORDS[kind].test(words)) ?? "other";
};

/** A `place` record exists only where the user has corrected the kind. */
export const placeId = (name) => derivedId("place", nameKey(name));

export const kindOf = (name, corrections) => corrections[placeId(name)]?.kind ?? kindFromWords(name);

export const canGetWarm = ({ kind }) => kind !== "other";

export const placeKeyOf = oncePer((product) => nameKey(product.storage));

const commonestSpelling = (products) =>
  [...groupBy(products, ({ storage }) => storage)].reduce((best, next) =>
    next[1].length > best[1].length ? next : best
  )[0];

/** `{ key, name, kind, products }` for each place that holds one of the products, fullest first. */
export const placesOf = (products, corrections) =>
  [...groupBy(products.filter(placeKeyOf), placeKeyOf)]
    .map(([key, held]) => {
      const name = commonestSpelling(held);
      return { key, name, kind: kindOf(name, corrections), products: held };
    })
    .sort((a, b) => b.products.length - a.products.length || compareText(a.key, b.key));

/** Why a trimmed text cannot name a place, or null. */
export const placeNameProblem = (name) =>
  nameKey(name) ? RECORD_TYPES.place.name.problem(name) : { key: "heat.place.nameMissing" };
