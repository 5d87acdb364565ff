import { previewOf } from "../../test/sheets.js";
import { createWorld } from "../../test/world.js";
import { PLAN_LIMIT } from "../rules/plan.js";
import { productsCsv } from "../rules/sheets/ownCsv.js";
import { chooseSheet, importProducts } from "./importActions.js";
import { deleteProducts } from "./productActions.js";
import { selectDeletedProducts, selectKeptProducts } from "./slices/products.slice.js";

const namesIn = (world) => world.select(selectKeptProducts).map(({ name }) => name);

const importFile = async (world, file) => {
  const { entries } = await previewOf(file, {}, { owned: world.select(selectKeptProducts) });
  return world.dispatch(importProducts(entries.filter(({ isOwned }) => !isOwned).map(({ product }) => product)));
};

test("two identical rows are two products, and a second import adds only what is new", async () => {
  const world = await createWorld();
  await importFile(world, "Name\nTint\nTint");
  expect(await importFile(world, "Name\nTint\nTint\nTint\nBalm")).toMatchObject({ count: 2 });
  await world.relaunch();
  expect(namesIn(world).sort()).toEqual(["Balm", "Tint", "Tint", "Tint"]);
});

test("undo takes back the import and nothing else", async () => {
  const world = await createWorld();
  await world.addProducts([{ name: "Mine" }]);
  await world.dispatch((await importFile(world, "Name\nTint\nBalm")).undo);
  expect(namesIn(world)).toEqual(["Mine"]);
  expect(world.select(selectDeletedProducts)).toEqual([]);
});

test("an import past the free limit adds nothing; finished products do not count", async () => {
  const world = await createWorld();
  await expect(importFile(world, `Name${"\nTint".repeat(21)}`)).rejects.toMatchObject({ key: PLAN_LIMIT });
  expect(namesIn(world)).toEqual([]);
  const file = `Name,Status${"\nTint,new".repeat(20)}\nOld,empty`;
  expect(await importFile(world, file)).toMatchObject({ count: 21, archived: 1 });
});

test("a failure in a late step leaves none of the earlier rows", async () => {
  const world = await createWorld({ paid: true });
  const { products } = await previewOf(`Name${"\nTint".repeat(1500)}`);
  await expect(world.dispatch(importProducts([...products, { ...products[0], name: null }]))).rejects.toThrow();
  await world.relaunch();
  expect(namesIn(world)).toEqual([]);
});

test("our own CSV brings a product out of Recently deleted, and undo puts it back", async () => {
  const world = await createWorld();
  const products = await world.addProducts([{ name: "Tint" }, { name: "Balm" }]);
  await world.dispatch(deleteProducts([products[0].id]));
  const { count, undo } = await importFile(
    world,
    productsCsv(products, () => 0)
  );
  expect([count, namesIn(world)]).toEqual([1, ["Tint", "Balm"]]);
  await world.dispatch(undo);
  expect(world.select(selectDeletedProducts)).toMatchObject([{ name: "Tint" }]);
});

test("a file past the limit is refused unread and closed; backing out gives null", async () => {
  const world = await createWorld();
  const file = world.device.documents.willChoose("big.csv", "Name\nTint", { size: 21 * 1024 * 1024 });
  await expect(world.dispatch(chooseSheet())).rejects.toMatchObject({ key: "sheets.refused.tooLarge" });
  expect(file.isClosed).toBe(true);
  expect(await world.dispatch(chooseSheet())).toBeNull();
});
