import { kindFromWords, placeId, placeKeyOf, placeNameProblem } from "../rules/places.js";
import { Refusal } from "../utils/refusal.js";
import { nameKey } from "../utils/text.js";
import { editProducts } from "./productActions.js";
import { selectPlace, selectPlaceKind } from "./slices/places.slice.js";
import { selectAll, selectRecord } from "./slices/records.slice.js";
import { write } from "./write.js";

const checkedName = (typed) => {
  const name = typed.trim();
  const problem = placeNameProblem(name);
  if (problem) throw new Refusal(problem.key, problem.values);
  return name;
};

const correctionOf = (name, kind) => ({ id: placeId(name), name, kind, deletedAt: null });

/** Moves products to a place, under the spelling it already has. Gives `{ count, undo, name }`. */
export const moveToPlace = (ids, typed) => async (dispatch, getState) => {
  const name = selectPlace(getState(), typed)?.name ?? checkedName(typed);
  const key = nameKey(name);
  const move = (product, now) => (placeKeyOf(product) === key ? null : { storage: name, storedAt: now });
  return { ...(await dispatch(editProducts(ids, move))), name };
};

export const setPlaceKind = (name, kind) =>
  write((tx) =>
    kind === kindFromWords(name) ? tx.erase("place", [placeId(name)]) : tx.put("place", [correctionOf(name, kind)])
  );

const putAll = ({ products, places }) =>
  write(async (tx) => {
    // One that was purged since has nothing left to edit.
    const stored = await tx.get(
      "product",
      products.map(({ id }) => id)
    );
    const kept = new Set(stored.filter(({ name }) => name != null).map(({ id }) => id));
    await tx.put(
      "product",
      products.filter(({ id }) => kept.has(id))
    );
    await tx.put("place", places);
  });

/**
 * Renames a place on every product that names it, archived ones too, or merges it into the place that already has
 * that name. A corrected kind follows a rename. Gives `{ name, undo }`.
 */
export const renamePlace = (from, typed) => async (dispatch, getState, extra) => {
  const state = getState();
  const key = nameKey(from);
  const isRespelling = nameKey(typed) === key;
  const target = isRespelling ? null : selectPlace(state, typed);
  const name = target?.name ?? checkedName(typed);
  const now = extra.clock.now();
  // A merge into another kind of place is a move, so that place's earlier heat is not theirs.
  const arrival = target && target.kind !== selectPlaceKind(state, from) ? { storedAt: now } : {};
  const products = selectAll.product(state).filter((product) => placeKeyOf(product) === key);

  const [left, reached] = [from, name].map((place) => selectRecord(state, "place", placeId(place)));
  const places = [];
  if (!isRespelling && left) places.push({ ...left, deletedAt: now });
  if (!isRespelling && left && !target) places.push(correctionOf(name, left.kind));
  const earlier = (place) => [left, reached].find((record) => record?.id === place.id) ?? { ...place, deletedAt: now };

  await dispatch(putAll({ products: products.map(({ id }) => ({ id, storage: name, ...arrival })), places }));
  const undo = putAll({
    products: products.map(({ id, storage, storedAt }) => ({ id, storage, storedAt })),
    places: places.map(earlier),
  });
  return { name, undo };
};
