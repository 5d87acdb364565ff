import {
  addPhoto,
  contentOf,
  eraseProducts,
  fillCollection,
  listed,
  restoreListed,
  savedFile,
} from "../../../test/backups.js";
import { createWorld } from "../../../test/world.js";
import { photoPath } from "../../rules/photos.js";
import { FREE_ENTITLEMENT, PLAN_NEEDED } from "../../rules/plan.js";
import { updateProduct } from "../productActions.js";
import { appResumed } from "../slices/app.slice.js";
import { selectBackups, selectDailyBackupFailed } from "../slices/backups.slice.js";
import { planKnown } from "../slices/plan.slice.js";
import { watchBackups } from "../watchers/backups.js";
import { backUpIfDue, backUpNow, saveBackupFile } from "./backupActions.js";

const DAY_MS = 86_400_000;

const nextDay = (world) => {
  world.clock.advance(DAY_MS);
  return world.dispatch(backUpIfDue());
};

const editDaily = async (world, id, days) => {
  for (let day = 0; day < days; day++) {
    await world.dispatch(updateProduct(id, { notes: `Day ${day}` }));
    await nextDay(world);
  }
};

const backupFiles = (world) => [...world.device.files.contents.keys()].filter((path) => path.startsWith("backups/"));

test("launch takes the day's backup and clears what was shared", async () => {
  const world = await createWorld({ paid: true });
  await fillCollection(world);
  await savedFile(world);
  watchBackups(world.store.listen);
  world.dispatch(appResumed({ launch: true }));
  await new Promise((resolve) => world.store.subscribe(() => world.select(selectBackups)?.length && resolve()));
  expect(world.select(selectBackups)).toMatchObject([{ kind: "daily", productCount: 2 }]);
  expect(await world.device.files.list("outbox")).toEqual([]);
});

test("one a day, and none that is empty or unchanged", async () => {
  const world = await createWorld({ paid: true });
  await nextDay(world);
  expect(await listed(world, "daily")).toHaveLength(0);
  const [{ id }] = await world.addProducts([{}]);
  await Promise.all([world.dispatch(backUpIfDue()), world.dispatch(backUpIfDue())]);
  await nextDay(world);
  expect(await listed(world, "daily")).toHaveLength(1);
  await editDaily(world, id, 1);
  await world.dispatch(updateProduct(id, { notes: "Later that day" }));
  await world.dispatch(backUpIfDue());
  expect(await listed(world, "daily")).toHaveLength(2);
});

test("the newest seven stay, and a pooled photo goes with the last backup that names it", async () => {
  const world = await createWorld({ paid: true });
  const [kept, gone] = await world.addProducts([{}, {}, {}]);
  const photos = [await addPhoto(world, kept.id), await addPhoto(world, gone.id)];
  const [keptPath, gonePath] = photos.map((photo) => `backups/${photoPath(photo)}`);
  await nextDay(world);
  await eraseProducts(world, [gone.id]);
  await editDaily(world, kept.id, 6);
  expect(backupFiles(world)).toContain(gonePath);
  await editDaily(world, kept.id, 1);
  const backups = await listed(world, "daily");
  expect(backups).toHaveLength(7);
  expect(backups[0].createdAt).toBe(world.clock.now());
  expect(backupFiles(world).sort()).toEqual([keptPath, ...backups.map(({ fileUri }) => fileUri)].sort());
});

test("when the collection has halved, the last good backup stays among the seven", async () => {
  const world = await createWorld({ paid: true });
  const [first, second, ...rest] = await world.addProducts([{}, {}, {}, {}]);
  const photo = await addPhoto(world, rest[0].id);
  await editDaily(world, first.id, 3);
  const before = await contentOf(world);
  await eraseProducts(
    world,
    rest.map(({ id }) => id)
  );
  await world.device.images.remove(photo);
  await editDaily(world, second.id, 10);
  const backups = await listed(world, "daily");
  expect(backups.map(({ productCount }) => productCount)).toEqual([2, 2, 2, 2, 2, 2, 4]);
  await restoreListed(world, backups[6]);
  expect(await contentOf(world)).toEqual(before);
});

test("a photo file that arrives after its record counts as a change", async () => {
  const world = await createWorld({ paid: true });
  const { photo } = await fillCollection(world);
  await world.device.images.remove(photo);
  expect([await world.dispatch(backUpNow()), await world.dispatch(backUpNow())]).toEqual(["taken", "unchanged"]);
  await world.device.files.write(photoPath(photo), Uint8Array.of(1));
  expect(await world.dispatch(backUpNow())).toBe("taken");
});

test("a failed daily backup is shown until one succeeds", async () => {
  const world = await createWorld({ paid: true });
  await world.addProducts([{}]);
  world.device.files.setFull(true);
  await world.dispatch(backUpIfDue());
  expect(world.select(selectDailyBackupFailed)).toBe(true);
  world.device.files.setFull(false);
  await world.dispatch(backUpIfDue());
  expect(world.select(selectDailyBackupFailed)).toBe(false);
});

test("backups are paid, but a lapsed plan can still save a file", async () => {
  const [free, lapsed] = [await createWorld(), await createWorld({ paid: true })];
  lapsed.dispatch(planKnown({ entitlement: FREE_ENTITLEMENT }));
  for (const world of [free, lapsed]) {
    await world.addProducts([{}]);
    await nextDay(world);
    expect(await listed(world, "daily")).toEqual([]);
    await expect(world.dispatch(backUpNow())).rejects.toMatchObject({ key: PLAN_NEEDED });
  }
  await expect(savedFile(free)).rejects.toMatchObject({ key: PLAN_NEEDED });
  expect((await savedFile(lapsed)).length).toBeGreaterThan(0);
});

test("a photo that has not arrived is counted, and progress only rises", async () => {
  const world = await createWorld({ paid: true });
  await world.device.images.remove((await fillCollection(world)).photo);
  const progress = [];
  expect(await world.dispatch(saveBackupFile((fraction) => progress.push(fraction)))).toEqual({ missingPhotos: 1 });
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.at(-1)).toBe(1);
});
