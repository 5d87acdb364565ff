import { createSelector } from "@reduxjs/toolkit";
import { byName } from "../../rules/byName.js";
import { isActive } from "../../rules/product.js";
import { derivedId } from "../../rules/recordTypes.js";
import { groupBy } from "../../utils/collections.js";
import { Refusal } from "../../utils/refusal.js";
import { trimToNull } from "../../utils/text.js";
import { paidWrite } from "../paidWrite.js";
import { discardUnsavedPhotos, pickPhotos, putOwnerPhotos } from "../photoActions.js";
import { selectAll, selectRecord } from "./records.slice.js";

/** Newest first, each with its `entries` (`{ item, product }`) and `packedCount`. Only active products show. */
export const selectKits = createSelector(
  [selectAll.travelKit, selectAll.kitItem, (state) => state.records.product],
  (kits, items, products) => {
    const shown = items
      .map((item) => ({ item, product: products[item.productId] }))
      .filter(({ product }) => product && isActive(product))
      .sort((a, b) => byName(a.product, b.product));
    const byKit = groupBy(shown, ({ item }) => item.kitId);
    return [...kits]
      .sort((a, b) => b.createdAt - a.createdAt || byName(a, b))
      .map((kit) => {
        const entries = byKit.get(kit.id) ?? [];
        return { ...kit, entries, packedCount: entries.filter(({ item }) => item.packed).length };
      });
  }
);

export const selectKit = (state, id) => selectKits(state).find((kit) => kit.id === id);

const itemsOf = (state, kitId) => selectAll.kitItem(state).filter((item) => item.kitId === kitId);

// Another device can delete a kit while it is open here.
const requireRecord = (state, type, id) => {
  const record = selectRecord(state, type, id);
  if (!record) throw new Refusal("planning.kits.gone");
  return record;
};

const eraseItems = async (tx, ids) => {
  for (const id of ids) await putOwnerPhotos(tx, "kitItem", id, []);
  await tx.erase("kitItem", ids);
};

/** Gives the new kit. */
export const createKit = (name) =>
  paidWrite("kits", async (tx, { now, newId }) => {
    const [kit] = await tx.put("travelKit", [{ id: newId(), name: trimToNull(name), createdAt: now }]);
    return kit;
  });

export const renameKit = (id, name) =>
  paidWrite("kits", (tx, { state }) => {
    requireRecord(state, "travelKit", id);
    return tx.put("travelKit", [{ id, name: trimToNull(name) }]);
  });

export const deleteKit = (id) =>
  paidWrite("kits", async (tx, { state }) => {
    await eraseItems(
      tx,
      itemsOf(state, id).map((item) => item.id)
    );
    await tx.erase("travelKit", [id]);
  });

export const addToKit = (kitId, productIds) =>
  paidWrite("kits", (tx, { state }) => {
    requireRecord(state, "travelKit", kitId);
    const items = productIds
      .map((productId) => ({
        id: derivedId("kitItem", kitId, productId),
        kitId,
        productId,
        packed: false,
        deletedAt: null,
      }))
      .filter(({ id }) => !selectRecord(state, "kitItem", id));
    return tx.put("kitItem", items);
  });

export const removeFromKit = (itemId) => paidWrite("kits", (tx) => eraseItems(tx, [itemId]));

export const togglePacked = (id) =>
  paidWrite("kits", (tx, { state }) =>
    tx.put("kitItem", [{ id, packed: !requireRecord(state, "kitItem", id).packed }])
  );

const setPacked = (tx, state, items, packed) =>
  tx.put(
    "kitItem",
    items.filter(({ id }) => selectRecord(state, "kitItem", id)).map(({ id }) => ({ id, packed }))
  );

/** Gives `{ undo }`, a thunk. */
export const unpackKit = (kitId) =>
  paidWrite("kits", async (tx, { state }) => {
    const items = await setPacked(
      tx,
      state,
      itemsOf(state, kitId).filter(({ packed }) => packed),
      false
    );
    return { undo: paidWrite("kits", (later, context) => setPacked(later, context.state, items, true)) };
  });

/** With no photos the item shows its product's. */
export const setKitPhotos = (itemId, photos) =>
  paidWrite("kits", (tx, { state }) => {
    requireRecord(state, "kitItem", itemId);
    return putOwnerPhotos(tx, "kitItem", itemId, photos);
  });

/** `from` is "library" or "camera". */
export const pickKitPhoto = (itemId, from) => async (dispatch) => {
  const { photos, problem } = await dispatch(pickPhotos(from, { room: 1 }));
  try {
    if (photos.length > 0) await dispatch(setKitPhotos(itemId, photos));
    else if (problem) throw problem;
  } finally {
    await dispatch(discardUnsavedPhotos(photos));
  }
};
