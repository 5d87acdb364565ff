import fc from "fast-check";
import { createWorld } from "../../test/world";
import { createFormat } from "../rules/format";
import { addDays } from "../utils/days";
import { archiveProducts, deleteProducts, purgeProducts, unarchiveProducts, updateProduct } from "./productActions";
import { selectProduct } from "./slices/products.slice";
import { selectUseCount, selectUseCountOn, selectUseSummary } from "./slices/uses.slice";
import { logUses, moveUse, removeLatestUse, removeUses, repeatDay } from "./usageActions";
import { readDay, readUsesByMonth } from "./usageQueries";

const TODAY = "2026-06-15";
const YESTERDAY = "2026-06-14";

const setUp = async (products = [{}]) => {
  const world = await createWorld();
  const ids = (await world.addProducts(products)).map(({ id }) => id);
  const log = (productId, day) => world.dispatch(logUses([{ productId }], day));
  const liveUses = () => world.db.read((tx) => tx.find("useLog", "deletedAt IS NULL ORDER BY id"));
  const counts = () => ids.map((id) => world.select(selectUseCount, id));
  return { world, ids, log, liveUses, counts };
};

test("fifty fast taps show at once, never dip or double, and are there after a relaunch", async () => {
  const { world, ids, log, counts } = await setUp();
  const product = world.select(selectProduct, ids[0]);
  const shown = [];
  world.store.subscribe(() => shown.push(counts()[0]));
  const taps = [];
  for (let tap = 1; tap <= 50; tap++) {
    taps.push(log(ids[0]));
    expect(counts()).toEqual([tap]);
    await Promise.resolve();
  }
  expect((await Promise.all(taps)).map(({ uses }) => uses.length)).toEqual(Array(50).fill(1));
  expect(shown).toEqual([...shown].sort((a, b) => a - b));
  await world.relaunch();
  expect(counts()).toEqual([50]);
  expect(world.select(selectProduct, ids[0])).toEqual(product);
});

test("a failed write takes its use back, and the next one works", async () => {
  const { world, ids, log, counts } = await setUp();
  await world.connection.execAsync("PRAGMA query_only = true");
  const tap = log(ids[0]);
  expect(counts()).toEqual([1]);
  await expect(tap).rejects.toMatchObject({ message: expect.stringContaining("readonly") });
  expect(counts()).toEqual([0]);
  await world.connection.execAsync("PRAGMA query_only = false");
  await log(ids[0]);
  expect(counts()).toEqual([1]);
});

test("tick, untick and tick keep their order", async () => {
  const { world, ids, log, counts } = await setUp();
  const untick = () => world.dispatch(removeLatestUse(ids[0], TODAY));
  await Promise.all([log(ids[0]), untick(), untick(), log(ids[0])]);
  expect(counts()).toEqual([1]);
});

test("a future or unreal day is refused", async () => {
  const { world, ids, log, counts } = await setUp();
  await expect(log(ids[0], "2026-06-16")).rejects.toMatchObject({ key: "problems.future" });
  await expect(log(ids[0], "2026-02-30")).rejects.toMatchObject({ key: "problems.date" });
  const { uses } = await log(ids[0]);
  await expect(world.dispatch(moveUse(uses[0].id, "2026-06-16"))).rejects.toMatchObject({ key: "problems.future" });
  expect(counts()).toEqual([1]);
});

test("a use with its own id is logged once, and again after Undo", async () => {
  const { world, ids, counts } = await setUp();
  const step = () => world.dispatch(logUses([{ id: "step", productId: ids[0], source: "routine" }]));
  const [{ undo }] = await Promise.all([step(), step()]);
  expect((await step()).uses).toEqual([]);
  expect(counts()).toEqual([1]);
  await world.dispatch(undo);
  expect(counts()).toEqual([0]);
  await step();
  expect(counts()).toEqual([1]);
});

test("repeating a day tops up, skips archived and deleted products, and has one Undo", async () => {
  const { world, ids, log, counts } = await setUp([{}, {}, {}, {}]);
  for (const id of [ids[0], ...ids]) await log(id, YESTERDAY);
  await log(ids[0]);
  await world.dispatch(archiveProducts([ids[2]], "finished"));
  await world.dispatch(deleteProducts([ids[3]]));
  const [{ undo }, second] = await Promise.all([0, 1].map(() => world.dispatch(repeatDay(YESTERDAY, TODAY))));
  expect([counts(), second.uses]).toEqual([[4, 2, 1, 1], []]);
  await world.dispatch(undo);
  expect(counts()).toEqual([3, 1, 1, 1]);
});

test("the day to repeat is the last one with a use of an active product", async () => {
  const { world, ids, log } = await setUp([{}, {}]);
  await log(ids[0], "2026-06-01");
  await log(ids[1], YESTERDAY);
  await world.dispatch(archiveProducts([ids[1]], "finished"));
  expect(await world.dispatch(readDay(TODAY))).toMatchObject({
    lastDay: "2026-06-01",
    habit: { [ids[0]]: 1, [ids[1]]: 3 },
  });
});

test("uses by month follow the category and leave out deleted products", async () => {
  const { world, ids, log } = await setUp([{}, { category: "nail" }, {}]);
  for (const id of ids) await log(id, "2026-05-31");
  await log(ids[0], "2026-06-01");
  await world.dispatch(deleteProducts([ids[2]]));
  const months = ["2026-04", "2026-05", "2026-06"];
  expect(await world.dispatch(readUsesByMonth(months))).toEqual([0, 2, 1]);
  expect(await world.dispatch(readUsesByMonth(months, "nail"))).toEqual([0, 1, 0]);
});

test("Undo does not bring back a use of a purged product", async () => {
  const { world, ids, log, liveUses } = await setUp();
  const { uses } = await log(ids[0]);
  const { undo } = await world.dispatch(removeUses([uses[0].id]));
  await world.dispatch(deleteProducts(ids));
  await world.dispatch(purgeProducts(ids));
  await world.dispatch(undo);
  expect(await liveUses()).toEqual([]);
});

test("after any run of changes, every count and cost equals a recount of the table", async () => {
  const format = createFormat("en-US");
  const days = [0, 1, 2, 3].map((ago) => addDays(TODAY, -ago));
  const kinds = ["log", "log", "log", "untick", "repeat", "move", "remove", "undo", "price", "archive", "restore"];
  const step = fc.record({
    kind: fc.constantFrom(...kinds),
    pick: fc.nat(5000),
    day: fc.constantFrom(...days),
    waits: fc.boolean(),
  });

  const check = async (steps) => {
    const { world, ids, liveUses } = await setUp([{ priceMinor: 2400 }, { priceMinor: 0 }, {}]);
    await world.dispatch(readDay(TODAY, days));
    const undos = [];
    const seen = [];
    const running = [];
    for (const { kind, pick, day, waits } of steps) {
      const productId = ids[pick % ids.length];
      const use = seen[pick % seen.length];
      const thunk = {
        log: logUses([{ productId }], day),
        untick: removeLatestUse(productId, day),
        repeat: repeatDay(addDays(day, -1), day),
        move: use && moveUse(use.id, day),
        remove: use && removeUses([use.id]),
        undo: undos[pick % undos.length],
        price: updateProduct(productId, { priceMinor: pick }),
        archive: archiveProducts([productId], "finished"),
        restore: unarchiveProducts([productId]),
      }[kind];
      if (!thunk) continue;
      const note = (result) => {
        if (result.undo) undos.push(result.undo);
        seen.push(...(result.uses ?? []));
      };
      const done = world.dispatch(thunk).then(note, (error) => expect(error.key).toBe("uses.gone"));
      running.push(done);
      if (waits) await done;
    }
    await Promise.all(running);

    const table = await liveUses();
    for (const stored of await world.db.read((tx) => tx.get("product", ids))) {
      const { id } = stored;
      const own = table
        .filter(({ productId }) => productId === id)
        .map(({ day }) => day)
        .sort();
      const count = world.select(selectUseCount, id);
      expect(count).toBe(own.length);
      expect(world.select(selectUseSummary, id)?.lastDay ?? undefined).toBe(own.at(-1));
      expect(format.costPerUse(world.select(selectProduct, id), count)).toBe(format.costPerUse(stored, own.length));
      for (const day of days)
        expect(world.select(selectUseCountOn, id, day)).toBe(own.filter((each) => each === day).length);
    }
    await world.db.close();
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 40, size: "max" }), check), { numRuns: 80 });
});
