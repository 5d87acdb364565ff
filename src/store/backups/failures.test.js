// Fails each file and database call of a backup and of a restore in turn.
import {
  addPhoto,
  contentOf,
  eraseProducts,
  fillCollection,
  listed,
  openFile,
  savedFile,
} from "../../../test/backups.js";
import { connectInNode } from "../../../test/nodeSqlite.js";
import { createWorld } from "../../../test/world.js";
import { readBackup } from "../../rules/backups/readBackup.js";
import { Refusal } from "../../utils/refusal.js";
import { updateProduct } from "../productActions.js";
import { backUpNow, saveBackupFile } from "./backupActions.js";
import { readFromPool } from "./backupFiles.js";
import { restoreBackup } from "./restoreActions.js";

// Pauses for painting only slow these hundreds of runs.
jest.mock("../../utils/tasks.js", () => ({ ...jest.requireActual("../../utils/tasks.js"), breathe: async () => {} }));

const FILE_CALLS = ["read", "write", "size", "exists", "list", "move", "remove", "openWriter", "openReader"];

/** `failAt(step, { forGood })` fails the call with that number, and with `forGood` all after it, as a kill does. */
const createFaultyWorld = async () => {
  let plan = null;
  const spoil = (target, names) => {
    for (const name of names) {
      const call = target[name];
      target[name] = async (...args) => {
        // SQLite rolls back by itself when the process dies.
        if (plan && args[0] !== "ROLLBACK" && (plan.forGood ? plan.left-- <= 0 : plan.left-- === 0))
          throw new Error("Injected");
        const result = await call(...args);
        return name.startsWith("open")
          ? spoil(
              result,
              Object.keys(result).filter((key) => key !== "size")
            )
          : result;
      };
    }
    return target;
  };
  const world = await createWorld({
    paid: true,
    connection: spoil(connectInNode(), ["execAsync", "runAsync", "getAllAsync"]),
  });
  spoil(world.device.files, FILE_CALLS);
  return Object.assign(world, {
    attempt: async (action, step, forGood) => {
      plan = { left: step, forGood };
      const error = await world.dispatch(action).then(
        () => null,
        (cause) => cause
      );
      const wasInjected = plan.left < 0;
      plan = null;
      await world.relaunch();
      return { error, wasInjected };
    },
  });
};

const expectBackupsWhole = async ({ db, device: { files } }) => {
  for (const { fileUri } of await db.read(db.backups.list)) {
    const backup = await readBackup(await files.openReader(fileUri), {
      readBeside: readFromPool(files),
      onProgress: () => {},
    });
    expect(backup.photos).toHaveLength(backup.records.photo.length);
    for (const { read } of backup.photos) await read();
  }
};

/** Runs `check(step)` for each step, until one is past the last call. */
const atEachStep = async (check) => {
  let step = 0;
  while ((await check(step)).wasInjected) step++;
  expect(step).toBeGreaterThan(20);
};

describe.each([
  ["one failure", false],
  ["a kill", true],
])("%s at each step", (_, forGood) => {
  test("of a backup leaves the collection and the earlier backups whole", () =>
    atEachStep(async (step) => {
      const world = await createFaultyWorld();
      const [{ id }, doomed] = await world.addProducts([{}, {}, {}]);
      await addPhoto(world, doomed.id);
      for (let day = 0; day < 7; day++) {
        await world.dispatch(updateProduct(id, { notes: `Day ${day}` }));
        await world.dispatch(backUpNow());
        if (day === 0) await eraseProducts(world, [doomed.id]);
      }
      await addPhoto(world, id);
      const [content, earlier] = [await contentOf(world), await listed(world, "daily")];

      const result = await world.attempt(backUpNow(), step, forGood);
      const after = await listed(world, "daily");
      const wasTaken = after[0].id !== earlier[0].id;
      expect(wasTaken ? after.slice(1, 7) : after).toEqual(wasTaken ? earlier.slice(0, 6) : earlier);
      if (!wasTaken) expect(result.error).toBeInstanceOf(Refusal);
      expect(await contentOf(world)).toEqual(content);
      await expectBackupsWhole(world);
      return result;
    }));

  test("of saving a file shares nothing broken", () =>
    atEachStep(async (step) => {
      const world = await createFaultyWorld();
      await fillCollection(world);
      const result = await world.attempt(saveBackupFile(), step, forGood);
      const { shared } = world.device.documents;
      expect(shared).toHaveLength(result.error ? 0 : 1);
      for (const { bytes } of shared) expect((await openFile(world, bytes)).summary.gone.names).toEqual([]);
      return result;
    }));

  test("of a restore leaves the old collection or the new one, and every backup whole", async () => {
    const other = await createWorld({ paid: true });
    await fillCollection(other);
    const [file, saved] = [await savedFile(other), await contentOf(other)];
    await atEachStep(async (step) => {
      const world = await createFaultyWorld();
      await addPhoto(world, (await world.addProducts([{ name: "Mine" }]))[0].id);
      await world.dispatch(backUpNow());
      const [content, earlier] = [await contentOf(world), await listed(world, "daily")];

      const result = await world.attempt(restoreBackup(await openFile(world, file)), step, forGood);
      expect(await contentOf(world)).toEqual(result.error ? content : saved);
      if (!result.error) expect(await listed(world, "safety")).toHaveLength(1);
      expect(await listed(world, "daily")).toEqual(earlier);
      await expectBackupsWhole(world);
      return result;
    });
  });
});

test("a disk that spoils what it stores gives no backup", async () => {
  const world = await createWorld({ paid: true });
  await world.addProducts([{}]);
  const { openWriter } = world.device.files;
  world.device.files.openWriter = async (path) => {
    const writer = await openWriter(path);
    return { ...writer, write: (bytes) => writer.write(bytes.with(520, 0)) };
  };
  await expect(world.dispatch(backUpNow())).rejects.toMatchObject({ key: "backups.notWritten" });
  expect([await listed(world, "daily"), await world.device.files.list("backups")]).toEqual([[], []]);
});
