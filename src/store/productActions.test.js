import { createWorld } from "../../test/world";
import { PLAN_LIMIT } from "../rules/plan";
import { archiveProducts, deleteProducts, purgeExpired, unarchiveProducts, undeleteProducts } from "./productActions";
import { purchase, verifyEntitlement } from "./slices/plan.slice";
import { selectActiveCount, selectProduct } from "./slices/products.slice";

const DAY_MS = 86_400_000;
const several = (count) => Array.from({ length: count }, (_, index) => ({ name: `Product ${index}` }));
const limitReached = { key: PLAN_LIMIT };

test("records come back whole after a relaunch", async () => {
  const world = await createWorld();
  const [product] = await world.addProducts([{ name: "007", shade: '["雪花秀"]', size: 3.5, priceMinor: 0 }]);
  const [routine] = await world.put("routine", [{ id: "am", slot: "am", steps: [product.id] }]);
  const [item] = await world.put("kitItem", [{ id: "item", kitId: "kit", productId: product.id, packed: false }]);
  await world.relaunch();
  const { records } = world.store.getState();
  expect([records.product[product.id], records.routine.am, records.kitItem.item]).toEqual([product, routine, item]);
});

test("two saves racing for the last free place add one product", async () => {
  const world = await createWorld();
  await world.addProducts(several(19));
  const outcomes = await Promise.allSettled([world.addProducts(several(1)), world.addProducts(several(1))]);
  expect(outcomes.map(({ status }) => status)).toEqual(["fulfilled", "rejected"]);
  await world.relaunch();
  expect(world.select(selectActiveCount)).toBe(20);
});

test("restoring from Archive or Recently deleted obeys the limit", async () => {
  const world = await createWorld();
  const [archived, deleted] = await world.addProducts(several(20));
  await world.dispatch(archiveProducts([archived.id], "finished"));
  await world.dispatch(deleteProducts([deleted.id]));
  await world.addProducts(several(2));
  await expect(world.dispatch(unarchiveProducts([archived.id]))).rejects.toMatchObject(limitReached);
  await expect(world.dispatch(undeleteProducts([deleted.id]))).rejects.toMatchObject(limitReached);
});

test("a lapse with 25 products keeps them, blocks the 26th and still allows Undo", async () => {
  const world = await createWorld();
  await world.dispatch(purchase("monthly"));
  const [first] = await world.addProducts(several(25));
  world.clock.advance(40 * DAY_MS);
  await world.dispatch(verifyEntitlement());
  await expect(world.addProducts(several(1))).rejects.toMatchObject(limitReached);
  const { undo } = await world.dispatch(archiveProducts([first.id], "finished"));
  await world.dispatch(undo);
  expect(world.select(selectActiveCount)).toBe(25);
});

test("restoring from Archive gives opened only with an opened date", async () => {
  const world = await createWorld();
  const ids = (await world.addProducts([{ openedAt: "2026-01-01" }, {}])).map(({ id }) => id);
  await world.dispatch(archiveProducts(ids, "finished"));
  await world.dispatch(unarchiveProducts(ids));
  expect(ids.map((id) => world.select(selectProduct, id).status)).toEqual(["opened", "unopened"]);
});

test("a deleted product is purged after 30 days, down to a tombstone", async () => {
  const world = await createWorld();
  const [{ id }] = await world.addProducts([{ notes: "private" }]);
  await world.put("useLog", [{ id: "use", productId: id, usedAt: 1, day: "2026-06-01", source: "manual" }]);
  await world.dispatch(deleteProducts([id]));
  world.clock.advance(30 * DAY_MS - 1);
  await world.dispatch(purgeExpired());
  expect(world.select(selectProduct, id).notes).toBe("private");

  world.clock.advance(1);
  await world.dispatch(purgeExpired());
  expect(world.select(selectProduct, id)).toBeUndefined();
  expect(await world.db.read((tx) => tx.find("product"))).toMatchObject([{ id, name: null, notes: null }]);
  expect(await world.db.read((tx) => tx.find("useLog"))).toMatchObject([{ productId: null, day: null }]);
  expect(world.store.getState().records.useSummary[id].count).toBe(0);
});
