import { gzipSync } from "fflate";
import {
  addPhoto,
  contentOf,
  fillCollection,
  listed,
  openFile,
  restoreFile,
  restoreListed,
  savedFile,
} from "../../../test/backups.js";
import { createWorld } from "../../../test/world.js";
import { BACKUP_COLUMNS, BACKUP_FORMAT } from "../../rules/backups/format.js";
import { crc32 } from "../../utils/crc32.js";
import { createTarWriter } from "../../utils/tar.js";
import { deleteProducts, updateProduct } from "../productActions.js";
import { selectEntitlement } from "../slices/plan.slice.js";
import { selectActiveCount } from "../slices/products.slice.js";
import { selectUseCount } from "../slices/uses.slice.js";
import { restoreBackup } from "./restoreActions.js";

const filledWorld = async () => {
  const world = await createWorld({ paid: true });
  return Object.assign(world, await fillCollection(world));
};

const json = (value) => new TextEncoder().encode(JSON.stringify(value));

/** A backup with true checksums, around any content. */
const archiveOf = async (manifest, entries = {}) => {
  const chunks = [];
  const tar = createTarWriter((bytes) => chunks.push(bytes), 0);
  const head = { format: BACKUP_FORMAT, version: 1, createdAt: 1, columns: BACKUP_COLUMNS, ...manifest };
  const files = Object.entries({ "manifest.json": json(head), ...entries });
  for (const [name, bytes] of files) await tar.add(name, bytes);
  await tar.add("checksums.json", json(Object.fromEntries(files.map(([name, bytes]) => [name, crc32(bytes)]))));
  await tar.end();
  return Buffer.concat(chunks);
};

const terms = (rows) => ({ "records/watchTerm/1.json.gz": gzipSync(json(rows)) });

test("a file moves every record and photo to a free phone, past its limit, and not the plan", async () => {
  const from = await filledWorld();
  await from.addProducts(Array(25).fill({}));
  const to = await createWorld();
  await restoreFile(to, await savedFile(from));
  const content = await contentOf(to);
  expect(content).toEqual(await contentOf(from));
  expect(Object.keys(content).filter((type) => content[type].length === 0)).toEqual([]);
  expect(to.select(selectActiveCount)).toBe(27);
  expect(to.select(selectUseCount, from.products[0].id)).toBe(1);
  expect(to.select(selectEntitlement).tier).toBe("free");
});

test("a use log longer than one page comes back whole", async () => {
  const from = await filledWorld();
  const use = { productId: from.products[1].id, usedAt: 1, day: "2026-06-01", source: "manual" };
  await from.put(
    "useLog",
    Array.from({ length: 9999 }, (_, index) => ({ ...use, id: `use${index}` }))
  );
  const to = await createWorld();
  await restoreFile(to, await savedFile(from));
  expect(to.select(selectUseCount, use.productId)).toBe(9999);
});

test("restore says what comes back and goes, stamps only that, and can be undone", async () => {
  const world = await filledWorld();
  const [tint, balm] = world.products;
  const file = await savedFile(world);
  const saved = await contentOf(world);
  await world.dispatch(updateProduct(tint.id, { notes: "Edited" }));
  await world.dispatch(deleteProducts([balm.id]));
  const [added] = await world.addProducts([{ name: "Added" }]);
  const addedPhoto = await addPhoto(world, added.id);
  const before = await contentOf(world);

  const backup = await openFile(world, file);
  expect(backup.summary).toMatchObject({
    back: { product: 1, names: ["Balm"], other: 0 },
    changed: { product: 1, names: [tint.name] },
    gone: { product: 1, photo: 1, names: ["Added"] },
  });
  expect(await contentOf(world)).toEqual(before);

  const now = world.clock.advance(60_000);
  await world.dispatch(restoreBackup(backup));
  expect(await contentOf(world)).toEqual(saved);
  const stored = async (type, id) => (await world.db.read((tx) => tx.get(type, [id])))[0];
  expect(await stored("product", tint.id)).toMatchObject({ updatedAt: now, notes: null });
  expect(await stored("product", added.id)).toMatchObject({
    updatedAt: now,
    deletedAt: expect.any(Number),
    name: null,
  });
  expect((await stored("place", "place")).updatedAt).toBeLessThan(now);

  await world.device.images.remove(addedPhoto);
  await restoreListed(world, (await listed(world, "safety"))[0]);
  expect(await contentOf(world)).toEqual(before);
});

test("an edit that arrives during a restore is in the safety backup", async () => {
  const world = await filledWorld();
  const backup = await openFile(world, await savedFile(world));
  let edit;
  await world.dispatch(restoreBackup(backup, () => (edit ??= world.addProducts([{ name: "Just in time" }]))));
  expect(world.select(selectActiveCount)).toBe(2);
  await restoreListed(world, (await listed(world, "safety"))[0]);
  expect(world.select(selectActiveCount)).toBe(3);
});

describe("a bad file is refused with its cause, and nothing changes", () => {
  test.each([
    ["a spreadsheet", async () => "Name\nTint", "foreign"],
    ["an empty file", async () => "", "foreign"],
    ["another app's archive", () => archiveOf({ format: "other" }), "foreign"],
    ["a later version", () => archiveOf({ version: 2 }), "newer"],
    ["an unknown field", () => archiveOf({ columns: { product: ["id", "aura"] } }), "newer"],
    ["an invalid record", () => archiveOf({}, terms([["a", null, 1, null]])), "badRecord"],
    [
      "a repeated id",
      () =>
        archiveOf(
          {},
          terms([
            ["a", "x", 1, null],
            ["a", "y", 1, null],
          ])
        ),
      "badRecord",
    ],
    ["rows that are not rows", () => archiveOf({}, terms({ a: 1 })), "damaged"],
    ["a file that is no photo's", () => archiveOf({}, { "photos/../settings": json(1) }), "damaged"],
    [
      "a page that claims 1 GB",
      () => archiveOf({}, { "records/place/1.json.gz": Uint8Array.of(0, 0, 0, 64) }),
      "tooManyRecords",
    ],
  ])("%s", async (_, make, cause) => {
    const world = await filledWorld();
    const before = [await contentOf(world), [...world.device.files.contents.keys()]];
    await expect(openFile(world, await make())).rejects.toMatchObject({ key: `backups.refused.${cause}` });
    expect([await contentOf(world), [...world.device.files.contents.keys()]]).toEqual(before);
  });

  test("over 4 GB", async () => {
    const opening = openFile(await createWorld(), "", { size: 4 * 1024 ** 3 + 1 });
    await expect(opening).rejects.toMatchObject({ key: "backups.refused.tooLarge", values: { max: 4 } });
  });

  test("cut or altered anywhere, it is refused unless only padding was touched", async () => {
    const world = await filledWorld();
    const file = await savedFile(world);
    const { records } = await openFile(world, file);
    const end = file.findLastIndex(Boolean);
    for (let at = 0; at < end; at += 97) {
      const refused = { key: expect.stringMatching(/^backups\.refused\./) };
      await expect(openFile(world, file.slice(0, at))).rejects.toMatchObject(refused);
      const outcome = await openFile(world, file.with(at, file[at] ^ 1)).catch((error) => error);
      expect(outcome).toMatchObject(file[at] === 0 && outcome.records ? { records } : refused);
    }
  });
});

test("a backup from before a field existed restores with that field empty", async () => {
  const world = await createWorld();
  const columns = { wishItem: ["id", "name", "priority"] };
  await restoreFile(
    world,
    await archiveOf({ columns }, { "records/wishItem/1.json.gz": gzipSync(json([["a", "Gloss", 2]])) })
  );
  expect((await contentOf(world)).wishItem).toMatchObject([{ name: "Gloss", priority: 2, note: null }]);
});
