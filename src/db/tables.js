// Rows cross to and from SQLite as one JSON text. One statement then moves any number of records, which matters
// because each call is a trip to another thread.
import { RECORD_TYPES, STAMPS, TYPE_NAMES } from "../rules/recordTypes.js";

const readColumn = (name, kind) => {
  if (kind === "list") return `json("${name}")`;
  if (kind === "flag") return `json(CASE "${name}" WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
  return `"${name}"`;
};

const describeTable = (type) => {
  const fields = RECORD_TYPES[type];
  const columns = ["id", ...Object.keys(fields), ...STAMPS];
  const quoted = columns.map((name) => `"${name}"`);
  const template = Object.fromEntries(columns.map((name) => [name, null]));
  return {
    template,
    selection: columns.map((name) => readColumn(name, fields[name]?.kind)).join(),
    upsert: `INSERT INTO ${type} (${quoted}) SELECT ${columns.map((_, index) => `value ->> ${index}`)}
      FROM json_each(?) WHERE true
      ON CONFLICT (id) DO UPDATE SET ${quoted.slice(1).map((name) => `${name} = excluded.${name}`)}`,
    toRow: (record) => columns.map((name) => record[name] ?? null),
    fromRow: (row) => {
      const record = { ...template };
      for (let index = 0; index < columns.length; index++) record[columns[index]] = row[index];
      return record;
    },
  };
};

export const TABLES = Object.fromEntries(TYPE_NAMES.map((type) => [type, describeTable(type)]));

/** A condition on a column whose one parameter is a JSON list. */
export const isAmong = (column) => `${column} IN (SELECT value FROM json_each(?))`;
