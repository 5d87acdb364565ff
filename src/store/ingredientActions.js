import { createSelector } from "@reduxjs/toolkit";
import { watchTermProblem, watchTermsIn } from "../rules/watchlist.js";
import { Refusal } from "../utils/refusal.js";
import { compareText, fold, trimToNull } from "../utils/text.js";
import { editProducts } from "./productActions.js";
import { selectAll, selectRecord } from "./slices/records.slice.js";
import { write } from "./write.js";

export const selectWatchlist = createSelector([selectAll.watchTerm], (records) =>
  [...records].sort((a, b) => compareText(fold(a.term), fold(b.term)))
);

export const selectWatchedTerms = createSelector([selectWatchlist], (records) => records.map(({ term }) => term));

const putTerms = (records) =>
  write((tx) =>
    tx.put(
      "watchTerm",
      records.map(({ id, term }) => ({ id, term, deletedAt: null }))
    )
  );

/** Adds the one or more terms that were typed, or none of them. */
export const addWatchTerms = (typed) => async (dispatch, getState) => {
  const records = watchTermsIn(typed);
  if (records.length === 0) throw new Refusal("ingredients.watchlist.blank");
  const problem = records.map(watchTermProblem).find(Boolean);
  if (problem) throw new Refusal(problem.key, problem.values);
  const fresh = records.filter(({ id }) => !selectRecord(getState(), "watchTerm", id));
  if (fresh.length === 0) throw new Refusal("ingredients.watchlist.already", { count: records.length });
  await dispatch(putTerms(fresh));
};

/** Gives `{ undo }`, a thunk. */
export const removeWatchTerm = (record) => async (dispatch) => {
  await dispatch(write((tx) => tx.erase("watchTerm", [record.id])));
  return { undo: putTerms([record]) };
};

/** Gives `{ undo }`, a thunk. Blank text takes the list off the product. */
export const saveIngredients =
  (productId, { text, isScanned }) =>
  async (dispatch) => {
    const ingredientsText = trimToNull(text);
    const saved = await dispatch(
      editProducts([productId], ({ deletedAt }) =>
        deletedAt ? null : { ingredientsText, ingredientsScanned: isScanned && ingredientsText !== null }
      )
    );
    if (saved.count === 0) throw new Refusal("ingredients.productGone");
    return saved;
  };
