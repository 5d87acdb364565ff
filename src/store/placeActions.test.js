import { createWorld } from "../../test/world.js";
import { moveToPlace, renamePlace, setPlaceKind } from "./placeActions.js";
import { deleteProducts, purgeProducts } from "./productActions.js";
import { selectPlaces } from "./slices/places.slice.js";
import { selectProduct } from "./slices/products.slice.js";

const setUp = async () => {
  const world = await createWorld();
  await world.addProducts([
    { id: "a", storage: "Drawer" },
    { id: "b", storage: "drawer" },
    { id: "old", storage: "Drawer", status: "archived" },
    { id: "c", storage: "Car" },
    { id: "d", storage: "Top drawer" },
  ]);
  const start = world.clock.now();
  world.clock.advance(1000);
  return Object.assign(world, {
    places: () => world.select(selectPlaces).map(({ name, kind, products }) => `${name} ${kind} ${products.length}`),
    hasMoved: (id) => world.select(selectProduct, id).storedAt > start,
  });
};

const AT_FIRST = ["Drawer other 2", "Car car 1", "Top drawer other 1"];

test("a move takes the place's spelling, skips what is already there, and can be undone", async () => {
  const world = await setUp();
  const { count, name, undo } = await world.dispatch(moveToPlace(["b", "c"], " DRAWER "));
  expect([count, name, world.hasMoved("b"), world.hasMoved("c")]).toEqual([1, "Drawer", false, true]);
  await world.dispatch(undo);
  expect([world.places(), world.hasMoved("c")]).toEqual([AT_FIRST, false]);
});

test("a rename reaches archived products, keeps arrival times and carries a corrected kind", async () => {
  const world = await setUp();
  await world.dispatch(setPlaceKind("Drawer", "bathroom"));
  const { undo } = await world.dispatch(renamePlace("Drawer", "Cabinet"));
  await world.relaunch();
  expect(world.places()[0]).toBe("Cabinet bathroom 2");
  expect([world.select(selectProduct, "old").storage, world.hasMoved("a")]).toEqual(["Cabinet", false]);

  await world.dispatch(undo);
  expect([world.places()[0], world.select(selectProduct, "b").storage]).toEqual(["Drawer bathroom 2", "drawer"]);
  await world.dispatch(moveToPlace(["d"], "Cabinet"));
  expect(world.places()).toContain("Cabinet other 1");
});

test("a rename can change only the spelling", async () => {
  const world = await setUp();
  await world.dispatch(setPlaceKind("Car", "other"));
  await world.dispatch(renamePlace("Car", "CAR"));
  expect(world.places()).toContain("CAR other 1");
});

test("a merge counts as a move only into another kind of place", async () => {
  const world = await setUp();
  await world.dispatch(renamePlace("Top drawer", "drawer"));
  expect([world.places(), world.hasMoved("d")]).toEqual([["Drawer other 3", "Car car 1"], false]);
  await world.dispatch(renamePlace("Drawer", "Car"));
  expect([world.places(), world.hasMoved("a"), world.hasMoved("c")]).toEqual([["Car car 4"], true, false]);
});

test("undoing a rename passes over a product purged since", async () => {
  const world = await setUp();
  const { undo } = await world.dispatch(renamePlace("Drawer", "Box"));
  await world.dispatch(deleteProducts(["old"]));
  await world.dispatch(purgeProducts(["old"]));
  await world.dispatch(undo);
  expect(world.places()).toEqual(AT_FIRST);
});

test("a kind can be corrected, and corrected back, again and again", async () => {
  const world = await setUp();
  for (const kind of ["other", "car", "bathroom"]) {
    await world.dispatch(setPlaceKind("Car", kind));
    expect(world.places()).toContain(`Car ${kind} 1`);
  }
});

test.each([
  ["  ", "heat.place.nameMissing"],
  ["x".repeat(81), "problems.tooLong"],
])("the name %j is refused and nothing changes", async (name, key) => {
  const world = await setUp();
  await expect(world.dispatch(renamePlace("Car", name))).rejects.toMatchObject({ key });
  await expect(world.dispatch(moveToPlace(["c"], name))).rejects.toMatchObject({ key });
  expect(world.places()).toEqual(AT_FIRST);
});
