import { daysBetween } from "../utils/days.js";
import { compareText } from "../utils/text.js";
import { isActive, isOpened } from "./product.js";

const USUAL_COUNT = 15;
const NEGLECTED_COUNT = 5;
const NEGLECTED_AFTER_DAYS = 30;

/**
 * Splits products into the groups of a day's list. `usual` is what was used that day, then the `pickIds`, then what
 * habit suggests. `neglected` are opened products left longest, and `rest` is all the others, last used first.
 */
export const groupForDay = ({ day, counts, habit, lastCounts, products, summaries }, pickIds = []) => {
  const placed = new Set();
  const take = (list) => list.filter(({ id }) => !placed.has(id) && placed.add(id));
  const lastDayOf = ({ id }) => summaries[id]?.lastDay ?? "";
  const idleSince = (product) => lastDayOf(product) || product.openedAt;
  const byName = (a, b) => compareText(a.name, b.name);
  const byHabit = (a, b) => (habit[b.id] ?? 0) - (habit[a.id] ?? 0) || byName(a, b);

  const active = products.filter(isActive);
  const familiar = active.filter(({ id }) => habit[id] || lastCounts[id]).sort(byHabit);
  const usual = take([
    ...products.filter(({ id }) => counts[id]).sort(byHabit),
    ...active.filter(({ id }) => pickIds.includes(id)).sort(byHabit),
    ...familiar.filter(({ id }, rank) => rank < USUAL_COUNT || lastCounts[id]),
  ]);
  const idle = active
    .filter((product) => isOpened(product) && !placed.has(product.id) && idleSince(product))
    .sort((a, b) => compareText(idleSince(a), idleSince(b)))
    .slice(0, NEGLECTED_COUNT);
  const neglected = take(idle.filter((product) => daysBetween(idleSince(product), day) >= NEGLECTED_AFTER_DAYS));
  const rest = take(active).sort(
    (a, b) => compareText(lastDayOf(b), lastDayOf(a)) || isOpened(b) - isOpened(a) || byName(a, b)
  );
  return { usual, neglected, rest };
};

/** The names that stand for more than one brand or shade, so that a row knows to say which it is. */
export const sharedNames = (products) => {
  const firsts = new Map();
  const shared = new Set();
  for (const product of products) {
    const first = firsts.get(product.name);
    if (!first) firsts.set(product.name, product);
    else if (first.shade !== product.shade || first.brand !== product.brand) shared.add(product.name);
  }
  return shared;
};
