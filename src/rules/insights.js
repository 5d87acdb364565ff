import { CATEGORIES } from "../data/categories.js";
import { groupBy } from "../utils/collections.js";
import { addMonths, monthOf } from "../utils/days.js";
import { compareText } from "../utils/text.js";
import { totalsByCurrency } from "./money.js";
import { reviewDayOf } from "./useBy.js";

const CHART_MONTHS = 12;

const monthsFrom = (today, offset) =>
  Array.from({ length: CHART_MONTHS }, (_, index) => monthOf(addMonths(`${monthOf(today)}-01`, offset + index)));

/** `{ category, count }`, largest first, without empty categories. */
export const countsByCategory = (products) => {
  const groups = groupBy(products, ({ category }) => category);
  return CATEGORIES.filter((category) => groups.has(category))
    .map((category) => ({ category, count: groups.get(category).length }))
    .sort((a, b) => b.count - a.count);
};

/** `{ month, products, totals }`, newest first. Products with no purchase date come last, under a null month. */
export const purchaseHistory = (products) => {
  const groups = groupBy(products, ({ purchaseDate }) => (purchaseDate ? monthOf(purchaseDate) : ""));
  return [...groups.keys()]
    .sort()
    .reverse()
    .map((month) => ({
      month: month || null,
      products: groups
        .get(month)
        .sort((a, b) => compareText(b.purchaseDate, a.purchaseDate) || b.createdAt - a.createdAt),
      totals: totalsByCurrency(groups.get(month)),
    }));
};

/** For each currency, the most used first: what went on the last twelve `months`, `earlier` ones and `undated` products. */
export const spendingByCurrency = (history, today) => {
  const charted = monthsFrom(today, 1 - CHART_MONTHS);
  const spending = new Map();
  for (const { month, totals } of history) {
    for (const { currency, minor } of totals) {
      if (!spending.has(currency)) {
        const months = charted.map((each) => ({ month: each, minor: 0 }));
        spending.set(currency, { currency, months, earlier: 0, undated: 0, total: 0 });
      }
      const sums = spending.get(currency);
      sums.total += minor;
      if (!month) sums.undated += minor;
      else if (month < charted[0]) sums.earlier += minor;
      // A purchase synced from further east can fall in a month that has not begun here.
      else (sums.months[charted.indexOf(month)] ?? sums.months.at(-1)).minor += minor;
    }
  }
  const priced = history.flatMap(({ products }) => products).filter(({ priceMinor }) => priceMinor != null);
  return [...groupBy(priced, ({ currency }) => currency)]
    .sort((a, b) => b[1].length - a[1].length)
    .map(([currency]) => spending.get(currency));
};

/** How many products are `due`, reach their use-by date in each of twelve `months`, do so `later`, or are `undated`. */
export const freshnessTimeline = (products, today) => {
  const groups = groupBy(products, (product) => {
    const day = reviewDayOf(product);
    return !day ? "undated" : day <= today ? "due" : monthOf(day);
  });
  const countOf = (key) => groups.get(key)?.length ?? 0;
  const months = monthsFrom(today, 0).map((month) => ({ month, count: countOf(month) }));
  const [due, undated] = [countOf("due"), countOf("undated")];
  const later = months.reduce((rest, { count }) => rest - count, products.length - due - undated);
  return { due, months, later, undated };
};
