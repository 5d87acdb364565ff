import { createSelector } from "@reduxjs/toolkit";
import { BLANK } from "../../rules/recordTypes.js";
import { contentOf, joinedNotes } from "../../rules/sync.js";
import { groupBy } from "../../utils/collections.js";
import { selectAll } from "../slices/records.slice.js";
import { write } from "../write.js";

const NONE = [];

// A version can also come from a backup file, so its text is not trusted to be JSON.
const readVersion = (version) => {
  try {
    return { ...version, content: contentOf("product", JSON.parse(version.content)) };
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

/** The versions of a product that lost a sync conflict, newest first, each with its `content` as fields. */
export const selectLosingVersions = (state, productId) => selectByProduct(state).get(productId) ?? NONE;

const CHANGES = {
  current: () => null,
  other: (_, content) => ({ ...BLANK.product, ...content }),
  bothNotes: (product, content) => ({ notes: joinedNotes(product, content) ?? product.notes }),
};

/** `choice` is "current", "other" or "bothNotes". Gives a thunk that undoes it. */
export const settleVersion = (version, choice) => async (dispatch) => {
  const { productId, id, editedAt } = version;
  const reversal = await dispatch(
    write(async (tx) => {
      const [product] = await tx.get("product", [productId]);
      const change = product?.name == null ? null : CHANGES[choice](product, version.content);
      if (change) await tx.put("product", [{ id: productId, ...change }]);
      await tx.erase("productVersion", [id]);
      return change && Object.fromEntries(Object.keys(change).map((field) => [field, product[field]]));
    })
  );
  return write(async (tx) => {
    if (reversal) await tx.put("product", [{ id: productId, ...reversal }]);
    const content = JSON.stringify(version.content);
    await tx.put("productVersion", [{ id, productId, editedAt, content, deletedAt: null }]);
  });
};
