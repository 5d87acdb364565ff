import fc from "fast-check";
import { createWorld } from "../../test/world";
import { inventCollection } from "../rules/invented/collection";
import { listByCategory } from "../rules/listing";
import { SORTS } from "../rules/sorting";
import { storeInvented } from "./demo";
import { FIRST_SCREEN_PATH, loadFirstScreen, saveFirstScreen } from "./firstScreen";
import { archiveProducts, deleteProducts, updateProduct } from "./productActions";
import { selectBrowsedProducts } from "./slices/browse.slice";
import { selectCover } from "./slices/photos.slice";
import { selectActiveCount } from "./slices/products.slice";
import { selectIsLoaded } from "./slices/records.slice";
import { saveSettings } from "./slices/settings.slice";
import { selectUseCount } from "./slices/uses.slice";
import { logUses } from "./usageActions";

const rowsOf = (world) =>
  listByCategory(world.select(selectBrowsedProducts), 1)
    .filter(({ heading }) => !heading)
    .map((product) => ({
      product,
      cover: world.select(selectCover, product.id),
      uses: world.select(selectUseCount, product.id),
    }));

const withSavedScreen = async (products = [{ id: "a", name: "Lash Lift" }]) => {
  const world = await createWorld({ paid: true });
  await world.addProducts(products);
  await world.dispatch(saveFirstScreen());
  return world;
};

const STEPS = {
  rename: (id, index) => updateProduct(id, { name: `Aa ${index}` }),
  use: (productId) => logUses([{ productId }]),
  archive: (id) => archiveProducts([id], "finished"),
  remove: (id) => deleteProducts([id]),
  sort: (_, index) => saveSettings({ sort: SORTS[index % SORTS.length] }),
  save: saveFirstScreen,
};

test("whenever the app is closed, the next launch shows the true top of the list or nothing", async () => {
  const world = await createWorld({ paid: true });
  const collection = inventCollection({ seed: 3, now: world.clock.now(), products: 300, uses: 900, favouriteUses: 20 });
  await world.dispatch(storeInvented(collection, () => new Uint8Array(1)));
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS), "save"), fc.nat(29)), { maxLength: 4 });
  const lengths = new Set();

  await fc.assert(
    fc.asyncProperty(steps, async (taken) => {
      const rows = rowsOf(world);
      await Promise.all(taken.map(([step, index]) => world.dispatch(STEPS[step](rows[index].product.id, index))));
      const openDatabase = await world.beginLaunch();
      const early = rowsOf(world);
      await openDatabase();
      expect(early).toEqual(rowsOf(world).slice(0, early.length));
      lengths.add(early.length);
    }),
    { numRuns: 80 }
  );
  expect([...lengths].sort()).toEqual([0, 24]);
});

test("a use logged before the database opens shows at once and is stored once", async () => {
  const world = await withSavedScreen();
  const openDatabase = await world.beginLaunch();
  const logging = world.dispatch(logUses([{ productId: "a" }]));
  expect([world.select(selectIsLoaded), world.select(selectUseCount, "a")]).toEqual([false, 1]);
  await Promise.all([openDatabase(), logging]);
  expect(world.select(selectUseCount, "a")).toBe(1);
  await world.relaunch();
  expect(world.select(selectUseCount, "a")).toBe(1);
});

test("a copy that arrives after the whole collection is ignored", async () => {
  const world = await withSavedScreen(Array.from({ length: 30 }, () => ({})));
  await world.dispatch(loadFirstScreen());
  expect([world.select(selectIsLoaded), world.select(selectActiveCount)]).toEqual([true, 30]);
});

test.each([
  ["cut short", (text) => text.slice(0, -9)],
  ["of another shape", () => '{"sort":"useBy","records":{}}'],
  ["with a record that this release cannot show", (text) => text.replace('"makeup"', '"wigs"')],
])("a copy %s is passed over", async (_, damage) => {
  const world = await withSavedScreen();
  const { files } = world.device;
  await files.write(FIRST_SCREEN_PATH, damage(await files.readText(FIRST_SCREEN_PATH)));
  const openDatabase = await world.beginLaunch();
  expect(world.select(selectActiveCount)).toBe(0);
  await openDatabase();
  expect(world.select(selectActiveCount)).toBe(1);
});

test("a deleted product is out of the copy as soon as it is deleted, also on a full device", async () => {
  const world = await withSavedScreen();
  world.device.files.setFull(true);
  await world.dispatch(deleteProducts(["a"]));
  await world.dispatch(saveFirstScreen());
  expect(await world.device.files.exists(FIRST_SCREEN_PATH)).toBe(false);
});
