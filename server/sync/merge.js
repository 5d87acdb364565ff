// The rules for one pushed record, free of the database.
import { createHash } from "node:crypto";
import { instant, matching } from "../../src/rules/fields.js";
import { derivedId, RECORD_TYPES, recordProblems } from "../../src/rules/recordTypes.js";
import { contentOf, isRecordType } from "../../src/rules/sync.js";

const MAX_AHEAD_MS = 5 * 60_000;
const NO_CONTENT = "{}";
const deviceName = matching(/^[\w-]{0,64}$/);

const isObject = (value) => typeof value === "object" && value !== null && !Array.isArray(value);

const withContent = (row, fields) => {
  const content = JSON.stringify(fields);
  return { ...row, content, size: Buffer.byteLength(content) + Buffer.byteLength(row.id) };
};

/** Gives `{ row, base }` for a good record, and otherwise `{ refusal }`. */
export const readPushed = (record, writer) => {
  if (!isObject(record)) return { refusal: { reason: "invalid" } };
  const { type, id, updatedAt, deletedAt = null, deviceId = "", base, fields } = record;
  if (!isRecordType(type)) return { refusal: { reason: "unknownType" } };
  if (!isObject(fields)) return { refusal: { reason: "invalid", field: "fields" } };
  // Storing the rest would strip a newer app's field from the other devices.
  const unknown = Object.keys(fields).some((name) => !Object.hasOwn(RECORD_TYPES[type], name));
  if (unknown) return { refusal: { reason: "unknownType" } };

  const problems = {
    updatedAt: instant.problem(updatedAt),
    deletedAt: deletedAt !== null && instant.problem(deletedAt),
    base: base != null && instant.problem(base),
    deviceId: deviceName.problem(deviceId),
    id: typeof id === "string" && !id.isWellFormed(),
    ...recordProblems(type, { ...fields, id, deletedAt }),
  };
  const field = Object.keys(problems).find((name) => problems[name]);
  if (field) return { refusal: { reason: "invalid", field } };

  const row = { type, id, updatedAt, claimedAt: updatedAt, deletedAt, deviceId, writer };
  return { row: withContent(row, contentOf(type, fields)), base };
};

// A stamp that the server raised past a tie still ranks where its device put it.
const rankOf = ({ updatedAt, claimedAt }) => Math.min(updatedAt, claimedAt);

const isLater = (one, other) =>
  rankOf(one) === rankOf(other) ? one.deviceId > other.deviceId : rankOf(one) > rankOf(other);

const isRepeat = (pushed, stored) =>
  ["deviceId", "claimedAt", "deletedAt", "content"].every((name) => pushed[name] === stored[name]);

// A phone restored from another's backup shares its device id, but not its session.
const isOwnWrite = (pushed, stored, base) =>
  pushed.deviceId === stored.deviceId && (pushed.writer === stored.writer || base == null);

const isWorthKeeping = (loser, winner) =>
  loser.type === "product" && loser.deletedAt === null && ![loser.content, NO_CONTENT].includes(winner.content);

const versionOf = (loser, now) => {
  const name = createHash("sha256").update([loser.id, loser.deviceId, loser.claimedAt].join("\n")).digest("hex");
  const row = { type: "productVersion", id: derivedId("productVersion", name.slice(0, 32)), deletedAt: null };
  return withContent(
    { ...row, updatedAt: now, claimedAt: now, deviceId: "", writer: "" },
    { productId: loser.id, content: loser.content, editedAt: loser.updatedAt }
  );
};

/**
 * Last write wins. Gives the `winner`, whether the push was `accepted`, and the losing `version` of a product that
 * two devices edited apart. A caller that sends no `base` gets no versions.
 */
export const merge = ({ row, base }, stored, now) => {
  const isAhead = row.updatedAt > now + MAX_AHEAD_MS;
  if (!stored) return { accepted: true, winner: isAhead ? { ...row, updatedAt: now } : row };
  if (isRepeat(row, stored)) return { accepted: true, winner: stored };

  const isOwn = isOwnWrite(row, stored, base);
  const follows = base === stored.updatedAt || (isOwn && row.claimedAt > stored.claimedAt);
  let pushed = row;
  if (isAhead) {
    // Clamping must neither put an edit before the version it was made from, nor let a delayed request undo a later one.
    if (isOwn && !follows) return { accepted: false, winner: stored };
    pushed = { ...row, updatedAt: follows ? Math.min(row.updatedAt, Math.max(now, stored.updatedAt + 1)) : now };
  }

  const accepted = isLater(pushed, stored);
  // No two versions of a record share a stamp, or `base` could not say which one a device had seen.
  const raised = { ...pushed, updatedAt: Math.max(pushed.updatedAt, stored.updatedAt + 1) };
  const [winner, loser] = accepted ? [raised, stored] : [stored, pushed];
  const wereApart = base !== undefined && !follows && !isOwn;
  return { accepted, winner, version: wereApart && isWorthKeeping(loser, winner) ? versionOf(loser, now) : null };
};
