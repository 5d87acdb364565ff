import { oncePer } from "../utils/collections.js";
import { addMonths, daysBetween } from "../utils/days.js";

export const DUE_SOON_DAYS = 30;

export const paoEnd = ({ openedAt, paoMonths }) => (openedAt && paoMonths ? addMonths(openedAt, paoMonths) : null);

/** The user's own use-by date, else the end of the period after opening, else null. */
export const reviewDayOf = oncePer((product) => product.useByOverride ?? paoEnd(product));

/** The end of the period after opening, when the user's own date would hide it. */
export const earlierPaoEnd = (product) => {
  const end = paoEnd(product);
  return end && product.useByOverride > end ? end : null;
};

/** `state` is "fresh", "soon" or "due" with `daysLeft`; with no date it is "unopened" or "unknown". */
export const freshnessOf = (product, today) => {
  const useBy = reviewDayOf(product);
  if (!useBy) return { state: product.status === "unopened" ? "unopened" : "unknown", daysLeft: null };
  const daysLeft = daysBetween(today, useBy);
  return { state: daysLeft > DUE_SOON_DAYS ? "fresh" : daysLeft > 0 ? "soon" : "due", daysLeft };
};
