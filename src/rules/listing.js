import { CATEGORIES } from "../data/categories.js";
import { chunksOf, groupBy } from "../utils/collections.js";

/**
 * One flat list for a virtualised view: each category's heading, then its products, or with more than one column
 * its lines of cards.
 */
export const listByCategory = (products, columns) => {
  const groups = groupBy(products, ({ category }) => category);
  return CATEGORIES.filter((category) => groups.has(category)).flatMap((category) => {
    const members = groups.get(category);
    const lines = columns === 1 ? members : chunksOf(members, columns).map((cards) => ({ id: cards[0].id, cards }));
    return [{ id: category, heading: category }].concat(lines);
  });
};
