import { writeFileSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { connectInNode } from "../../test/nodeSqlite";
import { scratchFolder } from "../../test/scratch";
import { createWorld } from "../../test/world";
import { RECORD_TYPES, STAMPS, TYPE_NAMES } from "../rules/recordTypes";
import { migrate, MIGRATIONS } from "./migrate";

const term = (id) => [{ id, term: id }];
const version = async (connection) => (await connection.getAllAsync("PRAGMA user_version", []))[0].user_version;

test.each(TYPE_NAMES)("the %s table has the columns of its record type", async (type) => {
  const { db } = await createWorld();
  const columns = (await db.read((tx) => tx.all(`PRAGMA table_info(${type})`))).map(({ name }) => name);
  expect(columns.sort()).toEqual(["id", ...Object.keys(RECORD_TYPES[type]), ...STAMPS].sort());
});

test("a failing write takes back its own rows and no other's", async () => {
  const { db } = await createWorld();
  const failing = db.write(async (tx) => {
    await tx.put("watchTerm", term("lost"));
    throw new Error("disk full");
  });
  await Promise.allSettled([failing, db.write((tx) => tx.put("watchTerm", term("kept")))]);
  expect(await db.read((tx) => tx.find("watchTerm"))).toMatchObject([{ id: "kept" }]);
});

test("a stamp moves forward even when the clock goes back", async () => {
  const world = await createWorld();
  const [first] = await world.put("watchTerm", term("talc"));
  world.clock.advance(-60_000);
  const [second] = await world.put("watchTerm", term("talc"));
  expect(second.updatedAt).toBe(first.updatedAt + 1);
});

test("a failed migration leaves the file at its version with its data", async () => {
  const world = await createWorld();
  await world.put("watchTerm", term("talc"));
  await expect(migrate(world.connection, [...MIGRATIONS, "DROP TABLE watchTerm; NOT SQL"])).rejects.toBeDefined();
  expect(await version(world.connection)).toBe(MIGRATIONS.length);
  expect(await world.db.read((tx) => tx.find("watchTerm"))).toHaveLength(1);
});

test("a file from a newer release is refused", async () => {
  const { connection } = await createWorld();
  await connection.execAsync("PRAGMA user_version = 99");
  await expect(migrate(connection)).rejects.toMatchObject({ key: "common.recovery.newer" });
});

test("a damaged file is left alone", async () => {
  const file = join(scratchFolder(), "collection.db");
  const content = "not a database ".repeat(100);
  writeFileSync(file, content);
  await expect(createWorld({ connection: connectInNode(file) })).rejects.toMatchObject({ code: "SQLITE_NOTADB" });
  expect(readFileSync(file, "utf8")).toBe(content);
});
