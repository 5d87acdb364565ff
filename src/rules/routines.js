import { isActive } from "./product.js";
import { derivedId } from "./recordTypes.js";

export const SLOTS = ["am", "pm"];
export const SLOT_ICONS = { am: "weather-sunny", pm: "weather-night" };
export const MAX_STEPS = 50;

const EVENING_FROM_HOUR = 15;

/** The routine that someone most likely wants at this time of day. */
export const slotAt = (instant) => (new Date(instant).getHours() < EVENING_FROM_HOUR ? "am" : "pm");

export const routineIdOf = (slot) => derivedId("routine", slot);

/** One id for each slot, product and day, so neither a second tap nor a second device logs a step twice. */
export const routineUseId = (slot, productId, day) => derivedId("useLog", slot, productId, day);

/** The products that a routine shows. An archived or deleted one keeps its place, unseen, in case it is restored. */
export const visibleSteps = (routine, productsById) =>
  [...new Set(routine?.steps)].map((id) => productsById[id]).filter((product) => product && isActive(product));

export const swapSteps = (steps, a, b) =>
  steps.includes(a) && steps.includes(b) ? steps.map((id) => (id === a ? b : id === b ? a : id)) : steps;

export const insertStep = (steps, productId, index) =>
  steps.includes(productId) ? steps : [...steps.slice(0, index), productId, ...steps.slice(index)];
