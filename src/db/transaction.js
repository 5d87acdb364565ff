import { BLANK, recordProblems } from "../rules/recordTypes.js";
import { chunksOf, indexById } from "../utils/collections.js";
import { Refusal } from "../utils/refusal.js";
import { isAmong, TABLES } from "./tables.js";

const ROWS_PER_STATEMENT = 2000;

const refuseIfInvalid = (type, record) => {
  const [problem] = Object.values(recordProblems(type, record) ?? {});
  if (problem) throw new Refusal(problem.key, problem.values);
};

/**
 * What a job on the queue works with. Record writes are noted in `changes` so that the store can follow them; the
 * use log is too large for that, so only the ids of the products whose uses changed are noted.
 */
export const createTransaction = (connection, { now, deviceId }) => {
  const changes = {};
  const usedProductIds = new Set();

  const all = (sql, params = []) => connection.getAllAsync(sql, params);
  const first = async (sql, params) => (await all(sql, params))[0] ?? null;
  const run = (sql, params = []) => connection.runAsync(sql, params);

  /** Several `[selection, from]` queries in one trip, each giving rows as arrays of the selected values. */
  const rowsOfEach = async (queries, params) => {
    const columns = queries.map(
      ([selection, from], index) => `(SELECT json_group_array(json_array(${selection})) FROM ${from}) AS "${index}"`
    );
    return Object.values(await first(`SELECT ${columns}`, params)).map((json) => JSON.parse(json));
  };

  /** Much faster than `all` for many rows. */
  const rows = async (selection, from, params) => (await rowsOfEach([[selection, from]], params))[0];

  /** `where` may end in ORDER BY and LIMIT. Deleted records are included unless it leaves them out. */
  const find = async (type, where = "true", params = []) => {
    const { selection, fromRow } = TABLES[type];
    return (await rows(selection, `(SELECT * FROM ${type} WHERE ${where})`, params)).map(fromRow);
  };

  const findAmong = (type, column, values) => find(type, isAmong(`"${column}"`), [JSON.stringify(values)]);
  const get = (type, ids) => findAmong(type, "id", ids);

  const store = async (type, records, previous) => {
    if (records.length === 0) return records;
    for (const record of records) refuseIfInvalid(type, record);
    const { upsert, toRow } = TABLES[type];
    for (const chunk of chunksOf(records, ROWS_PER_STATEMENT)) await run(upsert, [JSON.stringify(chunk.map(toRow))]);
    if (type !== "useLog") changes[type] = (changes[type] ?? []).concat(records);
    else for (const use of [...records, ...previous]) if (use.productId) usedProductIds.add(use.productId);
    return records;
  };

  const previousOf = (type, records) =>
    get(
      type,
      records.map(({ id }) => id)
    );

  /** Creates or edits records from `{ id, ...fields }`, stamping each. Gives the records as stored. */
  const put = async (type, edits) => {
    if (edits.length === 0) return [];
    const previous = await previousOf(type, edits);
    const stored = indexById(previous);
    const time = now();
    const records = edits.map((edit) => {
      const before = stored[edit.id] ?? TABLES[type].template;
      const updatedAt = Math.max(time, (before.updatedAt ?? 0) + 1);
      return { ...before, ...edit, updatedAt, deviceId, syncedAt: before.syncedAt };
    });
    return store(type, records, previous);
  };

  const putEach = (type, ids, fields) =>
    put(
      type,
      ids.map((id) => ({ id, ...fields }))
    );

  return {
    deviceId,
    changes,
    usedProductIds,
    all,
    first,
    run,
    rows,
    rowsOfEach,
    find,
    findAmong,
    get,
    put,
    /** Stores whole records with the stamps they carry, as sync needs. */
    putStamped: async (type, records) =>
      store(
        type,
        records.map((record) => ({ ...TABLES[type].template, ...record })),
        type === "useLog" ? await previousOf(type, records) : []
      ),
    remove: (type, ids) => putEach(type, ids, { deletedAt: now() }),
    /** Removes the content too, leaving a tombstone that tells other devices the record is gone. */
    erase: (type, ids) => putEach(type, ids, { ...BLANK[type], deletedAt: now() }),
    /** Device-only values that must change together with records. */
    getMeta: async (key) => JSON.parse((await first("SELECT value FROM meta WHERE key = ?", [key]))?.value ?? "null"),
    setMeta: (key, value) => run("INSERT OR REPLACE INTO meta VALUES (?, ?)", [key, JSON.stringify(value ?? null)]),
  };
};
