// Comparing a product with the version of it that lost a sync conflict.
import { RECORD_TYPES } from "./recordTypes.js";

const FIELDS = RECORD_TYPES.product;

// Fields that make sense only together are chosen together, under the first one's name.
const TOGETHER = [
  ["priceMinor", "currency"],
  ["size", "sizeUnit"],
  ["status", "openedAt", "archiveReason", "archivedAt"],
  ["storage", "storedAt"],
  ["goalUses", "goalCostMinor"],
];
const UNSEEN = ["createdAt", "storedAt", "archivedAt", "previousId"];

const GROUPS = Object.keys(FIELDS).flatMap((name) => {
  const group = TOGETHER.find((names) => names.includes(name)) ?? [name];
  return group[0] === name ? [group] : [];
});

const joined = (name, product, content) => {
  if (!["notes", "repurchaseNote"].includes(name) || !product[name] || !content[name]) return null;
  const text = `${product[name]}\n\n${content[name]}`;
  return FIELDS[name].problem(text) ? null : text;
};

/** Each thing to choose, as `{ name, shown, canJoin }`. `shown` lists the fields that describe it. */
export const differences = (product, content) =>
  GROUPS.map((group) => ({ name: group[0], shown: group.filter((name) => !UNSEEN.includes(name)) }))
    .filter(({ shown }) => shown.some((name) => (product[name] ?? "") !== (content[name] ?? "")))
    .map((difference) => ({ ...difference, canJoin: joined(difference.name, product, content) !== null }));

/** The edit that `picks` make. They map the name of a difference to "current", "other" or "both". */
export const pickedChange = (product, content, picks) => {
  const change = {};
  for (const group of GROUPS) {
    const [name] = group;
    if (picks[name] === "other") for (const field of group) change[field] = content[field] ?? null;
    if (picks[name] === "both") change[name] = joined(name, product, content) ?? product[name];
  }
  return change;
};
