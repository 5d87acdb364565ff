// Everything the user makes, declared once. The database, forms, import, backup, sync and server all read this table.
import { ARCHIVE_REASONS, CATEGORIES, PRODUCT_TYPES, SIZE_UNITS } from "../data/categories.js";
import {
  currency,
  day,
  decimal,
  flag,
  instant,
  integer,
  matching,
  oneOf,
  reference,
  references,
  required,
  text,
} from "./fields.js";
import { MAX_PRICE_MINOR } from "./money.js";

const label = text(80);
const note = text(5000);
const price = integer(0, MAX_PRICE_MINOR);
// A photo's id names its file, so it may hold nothing that a path would interpret.
const fileId = matching(/^[\w-]{1,64}$/);

export const RECORD_TYPES = {
  product: {
    name: required(label),
    brand: label,
    category: required(oneOf(CATEGORIES)),
    shade: label,
    priceMinor: price,
    currency: required(currency),
    purchaseDate: day,
    storage: label,
    notes: note,
    barcode: label,
    status: required(oneOf(["unopened", "opened", "archived"])),
    openedAt: day,
    paoMonths: integer(1, 60),
    useByOverride: day,
    rating: integer(1, 5),
    repurchaseNote: note,
    ingredientsText: text(20_000),
    createdAt: required(instant),
    archivedAt: instant,
    type: oneOf(Object.keys(PRODUCT_TYPES)),
    shadeColor: matching(/^#[0-9a-f]{6}$/),
    size: decimal(0.001, 100_000),
    sizeUnit: oneOf(SIZE_UNITS),
    goalUses: integer(1, 100_000),
    goalCostMinor: price,
    archiveReason: oneOf(ARCHIVE_REASONS),
    // The product that this one was "bought again" after.
    previousId: reference,
    // When it reached its present storage place.
    storedAt: instant,
    // The ingredients were read from a photo, so a letter may be wrong.
    ingredientsScanned: flag,
  },
  photo: {
    ownerType: required(oneOf(["product", "kitItem"])),
    ownerId: required(reference),
    order: required(integer(0, 1000)),
    isolated: flag,
    // A cut-out names the photo it was made from, which stays stored but hidden.
    originalId: fileId,
    format: required(oneOf(["jpg", "png"])),
    width: integer(1, 10_000),
    height: integer(1, 10_000),
  },
  useLog: {
    productId: required(reference),
    usedAt: required(instant),
    day: required(day),
    source: required(oneOf(["manual", "routine"])),
  },
  reminder: {
    targetType: required(oneOf(["productReview", "toolCleaning"])),
    productId: required(reference),
    intervalDays: integer(1, 365),
    daysBeforeUseBy: integer(1, 365),
    lastDoneAt: instant,
    snoozedUntil: day,
    active: flag,
  },
  routine: { slot: required(oneOf(["am", "pm"])), steps: required(references) },
  rotationSlot: { weekday: required(integer(0, 6)), productId: required(reference) },
  travelKit: { name: required(label), createdAt: required(instant) },
  kitItem: { kitId: required(reference), productId: required(reference), packed: flag },
  wishItem: { name: required(label), brand: label, priority: required(integer(1, 3)), note, createdAt: instant },
  watchTerm: { term: required(label) },
  place: { name: required(label), kind: required(oneOf(["car", "bathroom", "other"])) },
  // The side of a sync conflict that lost, as the JSON of a product's fields.
  productVersion: { productId: required(reference), content: required(text(200_000)), editedAt: required(instant) },
};

export const TYPE_NAMES = Object.keys(RECORD_TYPES);

/** Every record also has `id` and these. `deviceId` made the last change; `syncedAt` is the stamp the server holds. */
export const STAMPS = ["updatedAt", "deletedAt", "deviceId", "syncedAt"];

const perType = (describe) => Object.fromEntries(TYPE_NAMES.map((type) => [type, describe(type)]));

const FIELDS = perType((type) => Object.entries(RECORD_TYPES[type]));

/** Every field of each type set to null, which is also all that a purged record keeps. */
export const BLANK = perType((type) => Object.fromEntries(FIELDS[type].map(([name]) => [name, null])));

export const isTombstone = (type, record) =>
  record.deletedAt != null && FIELDS[type].every(([name]) => record[name] == null);

/** `{ field: { key, values } }` for each field that breaks its rule, or null when none does. */
export const recordProblems = (type, record) => {
  let problems = null;
  const report = (name, problem) => problem && ((problems ??= {})[name] = problem);
  report("id", (type === "photo" ? fileId : reference).problem(record.id));
  if (isTombstone(type, record)) return problems;
  for (const [name, rule] of FIELDS[type]) {
    const value = record[name];
    if (value != null && value !== "") report(name, rule.problem(value));
    else if (rule.required) report(name, { key: "problems.required" });
    else if (value === "" && !rule.max) report(name, rule.problem(value));
  }
  return problems;
};

/** The id of a thing that is one by nature, so that two devices which both make it make the same record. */
export const derivedId = (type, ...key) => [type, ...key].join(":");
