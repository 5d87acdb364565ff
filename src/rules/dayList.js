import { addDays } from "../utils/days.js";
import { compareText } from "../utils/text.js";
import { isActive, isOpened } from "./product.js";

const USUAL_COUNT = 15;
const NEGLECTED_COUNT = 5;
const NEGLECTED_AFTER_DAYS = 30;

const byHabit = (a, b) => b.score - a.score || compareText(a.name, b.name);

const byLastUse = (a, b) => compareText(b.lastDay, a.lastDay) || b.opened - a.opened || compareText(a.name, b.name);

/**
 * Splits products into the groups of a day's list. `usual` is what was used that day, then the `pickIds`, then what
 * habit suggests. `neglected` are opened products left longest, and `rest` is all the others, last used first.
 */
export const groupForDay = ({ day, counts, habit, lastCounts, products, summaries }, pickIds = []) => {
  const placed = new Set();
  const take = (entries) =>
    entries.filter((entry) => !placed.has(entry) && placed.add(entry)).map(({ product }) => product);

  const entries = products.map((product) => {
    const { id, name, openedAt } = product;
    const lastDay = summaries[id]?.lastDay ?? "";
    return {
      product,
      id,
      name,
      lastDay,
      idleSince: lastDay || openedAt,
      score: habit[id] ?? 0,
      opened: isOpened(product),
    };
  });
  const active = entries.filter(({ product }) => isActive(product));
  const familiar = active.filter(({ id, score }) => score || lastCounts[id]).sort(byHabit);
  const usual = take([
    ...entries.filter(({ id }) => counts[id]).sort(byHabit),
    ...active.filter(({ id }) => pickIds.includes(id)).sort(byHabit),
    ...familiar.filter(({ id }, rank) => rank < USUAL_COUNT || lastCounts[id]),
  ]);
  const idleFrom = addDays(day, -NEGLECTED_AFTER_DAYS);
  const idle = active.filter((entry) => entry.opened && entry.idleSince <= idleFrom && !placed.has(entry));
  const neglected = take(idle.sort((a, b) => compareText(a.idleSince, b.idleSince)).slice(0, NEGLECTED_COUNT));
  return { usual, neglected, rest: take(active.sort(byLastUse)) };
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
