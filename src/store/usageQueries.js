// Reads of the use log, which is too large for the store to hold.
import { addDays } from "../utils/days.js";
import { selectKeptProducts } from "./slices/products.slice.js";
import { dayCountsLoaded, selectUseSummaries } from "./slices/uses.slice.js";

const HABIT_DAYS = 28;
const RECENT_DAYS = 7;

const query =
  (work) =>
  (_dispatch, _, { db }) =>
    db.read((tx) => work(tx, db.uses));

/**
 * Gives a day's `counts`, the `habit` of the weeks before it, the `lastDay` with uses before it, and the products as
 * they stood. It also makes `selectUseCountOn` and `selectUsedProductCount` work for `week`, which holds that day.
 */
export const readDay =
  (day, week = [day]) =>
  (dispatch, getState) =>
    dispatch(
      query(async (tx, uses) => {
        const [counts, habit, lastDay] = await Promise.all([
          uses.countsOn(tx, week),
          uses.habitScores(tx, addDays(day, -HABIT_DAYS), addDays(day, -RECENT_DAYS), addDays(day, -1)),
          uses.lastDayBefore(tx, day),
        ]);
        const lastCounts = lastDay ? (counts[lastDay] ?? (await uses.countsOn(tx, [lastDay]))[lastDay]) : {};
        // Dispatching inside the job keeps these counts in order with the writes around them.
        dispatch(dayCountsLoaded(counts));
        const [products, summaries] = [selectKeptProducts(getState()), selectUseSummaries(getState())];
        return { day, counts: counts[day], habit, lastDay, lastCounts, products, summaries };
      })
    );

export const readUseDays = (productId) => query((tx, uses) => uses.daysOf(tx, productId));

export const readUses = (productId, range) => query((tx, uses) => uses.newestOf(tx, productId, range));

export const readUsesByMonth = (months, category) => query((tx, uses) => uses.countsByMonth(tx, months, category));
