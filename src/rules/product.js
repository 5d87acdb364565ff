import { BLANK, recordProblems } from "./recordTypes.js";

export const TRASH_DAYS = 30;

export const purgeTimeOf = ({ deletedAt }) => deletedAt + TRASH_DAYS * 86_400_000;

export const isActive = (product) => !product.deletedAt && product.status !== "archived";

export const isArchived = (product) => !product.deletedAt && product.status === "archived";

export const isOpened = (product) => !product.deletedAt && product.status === "opened";

export const newProduct = (fields, now) => ({
  ...BLANK.product,
  status: fields.openedAt ? "opened" : "unopened",
  createdAt: now,
  storedAt: now,
  ...fields,
});

/**
 * Problems with a product as someone enters it, by field. Sync and restore use `recordProblems` alone, because a
 * day that was fine where it was typed can be tomorrow here. For the same reason a day kept from `stored` passes.
 */
export const entryProblems = (product, today, stored = null) => {
  const problems = recordProblems("product", { id: "new", createdAt: 0, ...product }) ?? {};
  for (const name of ["purchaseDate", "openedAt"]) {
    if (product[name] > today && product[name] !== stored?.[name]) problems[name] ??= { key: "problems.future" };
  }
  if (product.openedAt && product.purchaseDate && product.openedAt < product.purchaseDate) {
    problems.openedAt ??= { key: "problems.openedBeforePurchase" };
  }
  return problems;
};

/** The change that each action makes to a product. */
export const productChanges = {
  open: (product, day) =>
    product.status === "unopened"
      ? { status: "opened", openedAt: product.purchaseDate > day ? product.purchaseDate : day }
      : null,
  archive: (archiveReason, now) => ({ status: "archived", archivedAt: now, archiveReason }),
  unarchive: (product, now) => ({
    status: product.openedAt ? "opened" : "unopened",
    archivedAt: null,
    archiveReason: null,
    storedAt: now,
  }),
};
