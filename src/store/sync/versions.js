import { createSelector } from "@reduxjs/toolkit";
import { differences, pickedChange } from "../../rules/productVersions.js";
import { recordProblems } from "../../rules/recordTypes.js";
import { contentOf } from "../../rules/sync.js";
import { groupBy } from "../../utils/collections.js";
import { selectAll } from "../slices/records.slice.js";
import { write } from "../write.js";

// A version can also come from a backup file, so its text is not trusted to be a product.
const readVersion = (version) => {
  try {
    const content = contentOf("product", JSON.parse(version.content));
    return recordProblems("product", { ...content, id: version.productId }) ? [] : { ...version, content };
  } catch {
    return [];
  }
};

const selectByProduct = createSelector([selectAll.productVersion], (versions) =>
  groupBy(
    versions.flatMap(readVersion).sort((a, b) => b.editedAt - a.editedAt),
    ({ productId }) => productId
  )
);

/** The newest version that lost a sync conflict and still differs from the product, with its `content` as fields. */
export const selectLosingVersion = (state, product) =>
  selectByProduct(state)
    .get(product.id)
    ?.find(({ content }) => differences(product, content).length > 0);

/** Applies `picks` (see `pickedChange`) and puts the version away. Gives `{ undo }`. */
export const settleVersion = (version, picks) => async (dispatch) => {
  const { id, productId, editedAt, content } = version;
  const editing = (work) =>
    write(async (tx) => {
      const [product] = await tx.get("product", [productId]);
      // Another device may have purged it meanwhile.
      return product?.name == null ? null : work(tx, product);
    });

  const reversal = await dispatch(
    editing(async (tx, product) => {
      const change = pickedChange(product, content, picks);
      await tx.erase("productVersion", [id]);
      if (Object.keys(change).length === 0) return null;
      await tx.put("product", [{ id: productId, ...change }]);
      return Object.fromEntries(Object.keys(change).map((field) => [field, product[field]]));
    })
  );
  const undo = editing(async (tx) => {
    if (reversal) await tx.put("product", [{ id: productId, ...reversal }]);
    await tx.put("productVersion", [{ id, productId, editedAt, content: JSON.stringify(content), deletedAt: null }]);
  });
  return { undo };
};
