// Files made by each release. They never change, and every later release must open them whole.
import assert from "node:assert/strict";
import { copyFileSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, test } from "node:test";
import { fileURLToPath } from "node:url";
import { contentOf, restoreFile } from "../backups.js";
import { connectInNode } from "../nodeSqlite.js";
import { scratchFolder } from "../scratch.js";
import { createSyncDevice, startSyncServer } from "../sync/devices.js";
import { createClock, createWorld } from "../world.js";

const HERE = fileURLToPath(new URL(".", import.meta.url));

const onlyFieldsOf = (expected, actual) =>
  Object.fromEntries(Object.keys(expected).map((name) => [name, actual?.[name]]));

for (const version of readdirSync(HERE).filter((name) => /^\d+$/.test(name))) {
  const fileOf = (name) => join(HERE, version, name);
  const { madeAt, syncKey, records, photoFiles } = JSON.parse(readFileSync(fileOf("contents.json"), "utf8"));
  const clock = createClock(madeAt);

  const copyInFolder = (name) => {
    const folder = scratchFolder();
    copyFileSync(fileOf(name), join(folder, name));
    return folder;
  };

  // A later release may add fields and types, so only those that this one stored are compared.
  const assertWhole = async (world, { withPhotos }) => {
    const content = await contentOf(world);
    for (const [type, expected] of Object.entries(records)) {
      assert.deepEqual(
        content[type].map((record) => onlyFieldsOf(expected[0], record)),
        expected
      );
    }
    assert.equal(world.store.getState().records.useSummary.lipstick.count, records.useLog.length);
    if (withPhotos)
      assert.deepEqual(
        content.files.map((bytes) => Buffer.from(bytes).toString("base64")),
        photoFiles
      );
  };

  describe(`format ${version}`, () => {
    test("the device database opens whole", async () => {
      const world = await createWorld({
        clock,
        connection: connectInNode(join(copyInFolder("collection.db"), "collection.db")),
      });
      await assertWhole(world, { withPhotos: false });
      const { db } = world;
      assert.equal((await db.read((tx) => db.heat.historyOf(tx, "lipstick")))[0].tempC, 37.8);
      assert.equal((await db.read(db.notices.loadMatches)).length, 2);
    });

    test("the backup file restores whole", async () => {
      const world = await createWorld({ clock });
      await restoreFile(world, new Uint8Array(readFileSync(fileOf("backup.tar"))));
      await assertWhole(world, { withPhotos: true });
    });

    test("the server database gives a new device everything, and still answers from its feeds", async (t) => {
      const server = await startSyncServer({ clock, env: { DATABASE_URL: "", DATA_DIR: copyInFolder("server.db") } });
      t.after(server.close);
      const device = await createSyncDevice(server, { key: syncKey, clock });
      await device.sync();
      await assertWhole(device, { withPhotos: true });

      const get = async (url) => (await server.app.inject(url)).json();
      assert.equal((await get("/weather?lat=33.4&lon=-112")).tempC, 37.8);
      assert.equal((await get("/products/lookup?barcode=3600523000000")).name, "Hydrating Cream");
      assert.equal((await get("/notices")).items[0].sourceId, "D-0001-2026");
    });
  });
}
