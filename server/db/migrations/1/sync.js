const required = (column) => column.notNull();

const createTable = (db, name, key, columns) =>
  columns
    .reduce((table, column) => table.addColumn(...column), db.schema.createTable(name))
    .addPrimaryKeyConstraint(`${name}Key`, key)
    .execute();

export const sync = async (db, { blob }) => {
  const account = ["account", "text", required];

  await createTable(
    db,
    "syncAccount",
    ["id"],
    [
      ["id", "text", required],
      ["counter", "bigint", required],
      ["nonce", "text", required],
      ["erasedAt", "bigint", required],
      ["records", "bigint", required],
      ["bytes", "bigint", required],
    ]
  );
  await createTable(
    db,
    "syncCommit",
    ["account", "counter"],
    [account, ["counter", "bigint", required], ["nonce", "text", required]]
  );
  await createTable(
    db,
    "syncRecord",
    ["account", "type", "id"],
    [
      account,
      ["type", "text", required],
      ["id", "text", required],
      ["position", "bigint", required],
      ["updatedAt", "bigint", required],
      ["claimedAt", "bigint", required],
      ["deletedAt", "bigint"],
      ["deviceId", "text", required],
      ["writer", "text", required],
      ["size", "integer", required],
      ["content", "text", required],
    ]
  );
  await db.schema.createIndex("syncRecordByPosition").on("syncRecord").columns(["account", "position"]).execute();
  await createTable(
    db,
    "syncMedia",
    ["account", "id"],
    [account, ["id", "text", required], ["size", "integer", required], ["bytes", blob, required]]
  );
  await createTable(
    db,
    "syncSession",
    ["tokenHash"],
    [["tokenHash", "text", required], account, ["usedAt", "bigint", required]]
  );
  await db.schema.createIndex("syncSessionByAccount").on("syncSession").column("account").execute();
};
