import { groupBy, indexById } from "../utils/collections.js";
import { totalsByCurrency } from "./money.js";
import { isActive } from "./product.js";
import { goalProgress } from "./uses.js";

const sumOf = (entries, valueOf) => entries.reduce((sum, entry) => sum + valueOf(entry), 0);

// The better half and the worse half, so that no product is among both the best and the worst.
const rankByCost = (currency, entries) => {
  const ranked = [...entries].sort(
    (a, b) => a.product.priceMinor / a.count - b.product.priceMinor / b.count || b.count - a.count
  );
  const half = Math.ceil(ranked.length / 2);
  return {
    currency,
    best: ranked.slice(0, half),
    worst: ranked.slice(half).reverse(),
    priceMinor: sumOf(entries, ({ product }) => product.priceMinor),
    uses: sumOf(entries, ({ count }) => count),
  };
};

/**
 * What active and finished products gave for their price. Lists hold `{ product, count }`. `rankings` has one entry
 * for each currency, the commonest first.
 */
export const valueReport = (products, summaries, category = null) => {
  const entryOf = (product) => ({ product, count: summaries[product.id]?.count ?? 0 });
  const entries = products.filter((product) => !category || product.category === category).map(entryOf);
  const used = entries.filter(({ count }) => count > 0);
  const priced = groupBy(
    used.filter(({ product }) => product.priceMinor != null),
    ({ product }) => product.currency
  );
  const active = entries.filter(({ product }) => isActive(product));
  const neverUsed = active.filter(({ count }) => count === 0);
  const priceOf = ({ product }) => product.priceMinor ?? -1;
  const byId = indexById(products);
  return {
    uses: sumOf(used, ({ count }) => count),
    rankings: [...priced]
      .sort((a, b) => b[1].length - a[1].length)
      .map(([currency, group]) => rankByCost(currency, group)),
    mostUsed: used.sort((a, b) => b.count - a.count),
    neverUsed: [...groupBy(neverUsed, ({ product }) => product.currency).values()]
      .sort((a, b) => b.length - a.length)
      .flatMap((group) => group.sort((a, b) => priceOf(b) - priceOf(a))),
    neverUsedTotals: totalsByCurrency(neverUsed.map(({ product }) => product)),
    goals: active
      .flatMap((entry) => {
        const progress = goalProgress(entry.product, entry.count);
        return progress?.left ? { ...entry, progress } : [];
      })
      .sort((a, b) => b.progress.share - a.progress.share),
    boughtAgain: active
      .filter(({ product }) => byId[product.previousId] && summaries[product.previousId]?.count)
      .map((entry) => ({ ...entry, previous: entryOf(byId[entry.product.previousId]) })),
  };
};
