import { isActive } from "../rules/product.js";
import { readSheet, refuseLargeSheet } from "../rules/sheets/readSheet.js";
import { chunksOf } from "../utils/collections.js";
import { breathe } from "../utils/tasks.js";
import { write } from "./write.js";

const PRODUCTS_PER_STEP = 1000;

/** Gives `{ name, tables }`, or null when the user chooses no file. */
export const chooseSheet =
  (onProgress) =>
  async (_, __, { device }) => {
    const file = await device.documents.choose();
    if (!file) return null;
    try {
      refuseLargeSheet(file.size);
      onProgress?.(0);
      await breathe();
      return { name: file.name, tables: await readSheet(await file.read(0, file.size)) };
    } finally {
      await file.close();
    }
  };

const undoImport =
  (ids, replaced) =>
  (dispatch, _, { db }) =>
    dispatch(
      write(async (tx) => {
        const replacedIds = new Set(replaced.map(({ id }) => id));
        await db.collection.eraseProducts(
          tx,
          ids.filter((id) => !replacedIds.has(id))
        );
        await tx.put("product", replaced);
      })
    );

/** Adds previewed products in one transaction. Gives `{ count, archived, undo }`; `undo` is a thunk. */
export const importProducts =
  (products, onProgress) =>
  (dispatch, _, { device }) =>
    dispatch(
      write(async (tx) => {
        // Only rows of the app's own CSV have ids. One may name a product in Recently deleted, which then comes back.
        const stored = await tx.get(
          "product",
          products.flatMap(({ id }) => id ?? [])
        );
        const ownedIds = new Set(stored.filter(({ deletedAt }) => !deletedAt).map(({ id }) => id));
        const records = products
          .filter(({ id }) => !ownedIds.has(id))
          .map((product) => ({ ...product, id: product.id ?? device.newId(), deletedAt: null }));
        const steps = chunksOf(records, PRODUCTS_PER_STEP);
        for (const [index, step] of steps.entries()) {
          await tx.put("product", step);
          onProgress?.((index + 1) / steps.length);
        }
        const replaced = stored.filter(({ name, deletedAt }) => deletedAt && name != null);
        return {
          count: records.length,
          archived: records.filter((product) => !isActive(product)).length,
          undo: undoImport(
            records.map(({ id }) => id),
            replaced
          ),
        };
      })
    );
