// Reads of the use log, which is too large for the store to hold.
import { addDays } from "../utils/days.js";
import { selectKeptProducts } from "./slices/products.slice.js";
import { dayCountsLoaded, selectUseSummaries } from "./slices/uses.slice.js";

const HABIT_DAYS = 28;
const RECENT_DAYS = 7;

const query =
  (work) =>
  (dispatch, _, { db }) =>
    db.read((tx) => work(tx, db.uses, dispatch));

// Dispatching inside the job keeps these counts in order with the writes around them.
const publishCounts = async (tx, uses, dispatch, days) => {
  const counts = await uses.countsOn(tx, days);
  dispatch(dayCountsLoaded(counts));
  return counts;
};

/** Makes `selectUseCountOn` and `selectUsedProductCount` work for these days. */
export const loadDayCounts = (days) => query((tx, uses, dispatch) => publishCounts(tx, uses, dispatch, days));

/** A day's `counts`, the `habit` of the weeks before it, the `lastDay` with uses before it, and the products as they stood. */
export const readDay = (day) => (dispatch, getState) =>
  dispatch(
    query(async (tx, uses) => {
      const [habit, lastDay] = await Promise.all([
        uses.habitScores(tx, addDays(day, -HABIT_DAYS), addDays(day, -RECENT_DAYS), addDays(day, -1)),
        uses.lastDayBefore(tx, day),
      ]);
      const counts = await publishCounts(tx, uses, dispatch, lastDay ? [day, lastDay] : [day]);
      return {
        day,
        counts: counts[day],
        habit,
        lastDay,
        lastCounts: counts[lastDay] ?? {},
        products: selectKeptProducts(getState()),
        summaries: selectUseSummaries(getState()),
      };
    })
  );

export const readUseDays = (productId) => query((tx, uses) => uses.daysOf(tx, productId));

export const readUses = (productId, range) => query((tx, uses) => uses.newestOf(tx, productId, range));

export const readUsesByMonth = (months, category) => query((tx, uses) => uses.countsByMonth(tx, months, category));
