import { productChanges, purgeTimeOf } from "../rules/product.js";
import { dayOf } from "../utils/days.js";
import { selectActiveCount, selectDeletedProducts } from "./slices/products.slice.js";
import { write } from "./write.js";

const editStored = async (tx, ids, changeFor) => {
  const edits = [];
  const reversals = {};
  for (const product of await tx.get("product", ids)) {
    // A product that another device has purged has nothing left to edit.
    const change = product.name == null ? null : changeFor(product);
    if (!change) continue;
    edits.push({ id: product.id, ...change });
    reversals[product.id] = Object.fromEntries(Object.keys(change).map((field) => [field, product[field]]));
  }
  await tx.put("product", edits);
  return reversals;
};

/** Applies `changeFor(product, now)`, or skips a product when it gives null. Gives `{ count, undo }`; `undo` is a thunk. */
export const editProducts =
  (ids, changeFor) =>
  async (dispatch, getState, { clock }) => {
    const keepsUpTo = selectActiveCount(getState());
    const reversals = await dispatch(write((tx) => editStored(tx, ids, (product) => changeFor(product, clock.now()))));
    const edited = Object.keys(reversals);
    return {
      count: edited.length,
      undo: write((tx) => editStored(tx, edited, ({ id }) => reversals[id]), { keepsUpTo }),
    };
  };

export const updateProduct = (id, fields) => editProducts([id], () => fields);

export const markOpened = (ids, day) =>
  editProducts(ids, (product, now) => productChanges.open(product, day ?? dayOf(now)));

export const archiveProducts = (ids, reason) => editProducts(ids, (_, now) => productChanges.archive(reason, now));

export const unarchiveProducts = (ids) => editProducts(ids, productChanges.unarchive);

export const deleteProducts = (ids) => editProducts(ids, (_, now) => ({ deletedAt: now }));

export const undeleteProducts = (ids) => editProducts(ids, (_, now) => ({ deletedAt: null, storedAt: now }));

export const purgeProducts =
  (ids) =>
  (dispatch, _, { db }) =>
    dispatch(
      write(async (tx) => {
        // Sync may have brought one back since it was chosen.
        const deleted = (await tx.get("product", ids)).filter(({ deletedAt }) => deletedAt);
        await db.collection.eraseProducts(
          tx,
          deleted.map(({ id }) => id)
        );
      })
    );

export const purgeExpired =
  () =>
  async (dispatch, getState, { clock }) => {
    const expired = selectDeletedProducts(getState()).filter((product) => purgeTimeOf(product) <= clock.now());
    if (expired.length > 0) await dispatch(purgeProducts(expired.map(({ id }) => id)));
  };
