// What the app and the server must agree on for sync.
import { RECORD_TYPES } from "./recordTypes.js";

export const PUSH_RECORDS = 500;
export const PUSH_BYTES = 2 * 1024 * 1024;
export const ACCOUNT_RECORDS = 1_000_000;
export const ACCOUNT_BYTES = 10 * 1024 ** 3;

export const isRecordType = (type) => typeof type === "string" && Object.hasOwn(RECORD_TYPES, type);

/** The fields that hold a value, always in one order, so that equal content gives equal JSON. */
export const contentOf = (type, record) => {
  const content = {};
  for (const name in RECORD_TYPES[type]) if (record[name] != null) content[name] = record[name];
  return content;
};

/** `base` is the stamp that this device last knew the server to hold; from it the server tells edits made apart. */
export const toWire = (type, record) => ({
  type,
  id: record.id,
  updatedAt: record.updatedAt,
  deletedAt: record.deletedAt,
  deviceId: record.deviceId,
  base: record.syncedAt,
  fields: contentOf(type, record),
});

export const fromWire = ({ id, updatedAt, deletedAt, deviceId, fields }) => ({
  ...fields,
  id,
  updatedAt,
  deletedAt,
  deviceId,
  syncedAt: updatedAt,
});

/** The first records that fit one push. UTF-8 needs at most three bytes for each unit of a string. */
export const firstPushOf = (records) => {
  let room = PUSH_BYTES - 1024;
  const overflow = records.findIndex((record) => (room -= JSON.stringify(record).length * 3 + 1) < 0);
  return records.slice(0, Math.min(PUSH_RECORDS, overflow < 0 ? Infinity : Math.max(1, overflow)));
};

const LOOPBACK = /^http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?(\/|$)/i;

/** Whether a token and a collection may travel to this address. */
export const isPrivateChannel = (url) => /^https:\/\//i.test(url) || LOOPBACK.test(url);
