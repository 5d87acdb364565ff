import { chunksOf } from "../../src/utils/collections.js";

const ROWS_PER_STATEMENT = 500;
const DETAILS = ["name", "brand", "category", "credit"];

const fromNewRow = ({ ref }) => Object.fromEntries(DETAILS.map((name) => [name, ref(`excluded.${name}`)]));

/** Adds or replaces the products of every batch, in one transaction. The last row for a barcode wins. */
export const saveProducts = (db, batches) =>
  db.transaction().execute(async (transaction) => {
    for await (const batch of batches) {
      const distinct = [...new Map(batch.map((product) => [product.gtin, product])).values()];
      for (const rows of chunksOf(distinct, ROWS_PER_STATEMENT)) {
        await transaction
          .insertInto("product")
          .values(rows)
          .onConflict((conflict) => conflict.column("gtin").doUpdateSet(fromNewRow))
          .execute();
      }
    }
  });

export const findProduct = (db, gtin) =>
  db.selectFrom("product").select(DETAILS).where("gtin", "=", gtin).executeTakeFirst();
