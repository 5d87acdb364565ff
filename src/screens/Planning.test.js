import { screen } from "@testing-library/react-native";
import { createPhone, fill, press, pressRole, settle, showApp } from "../../test/phone";
import { localPicture } from "../device/images.local";
import { selectKits } from "../store/slices/kits.slice";
import { selectProduct } from "../store/slices/products.slice";
import { selectAll } from "../store/slices/records.slice";
import { selectRotationPicks } from "../store/slices/rotation.slice";
import { addSteps } from "../store/slices/routines.slice";
import { selectUseCount } from "../store/slices/uses.slice";
import { saveWish, selectWishes } from "../store/slices/wishlist.slice";

let world, lipstick, serum;

const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

const pick = async (...names) => {
  for (const name of names) await pressRole("checkbox", new RegExp(name));
  await press("Done");
  await settle(world);
};

beforeEach(async () => {
  world = await createPhone({ paid: true });
  const opened = { openedAt: "2026-06-01", purchaseDate: "2026-05-20" };
  [lipstick, serum] = await world.addProducts([
    { name: "Lipstick", brand: "Maison Ève", shade: "Rosewood", priceMinor: 2700, paoMonths: 6, ...opened },
    { name: "Serum", category: "skincare", priceMinor: 1500, currency: "EUR", ...opened },
    { name: "Spare mascara", priceMinor: 900 },
  ]);
});

test("a routine is built in order, rearranged, logged and taken back", async () => {
  await showApp(world, "Routines");
  await press("Add steps");
  await pick("Serum", "Lipstick");
  await see("1. Serum");
  await press("Edit steps", "Move Lipstick up");
  await see("1. Lipstick");
  await press("Done today");
  await see("2 steps logged");
  await press("Done today");
  await settle(world);
  expect(world.select(selectUseCount, serum.id)).toBe(1);
  await press("Remove today’s uses");
  await see("2 steps");
  expect(world.select(selectUseCount, serum.id)).toBe(0);
});

test("Today offers the routines that have steps", async () => {
  await world.dispatch(addSteps("pm", [serum.id]));
  await showApp(world, "Today");
  await press("Done today: Evening routine");
  await see("1 step logged");
  expect(screen.queryByRole("button", { name: /Morning routine/ })).toBeNull();
  expect(world.select(selectUseCount, serum.id)).toBe(1);
});

test("the rotation takes opened products only", async () => {
  await showApp(world, "Rotation");
  await press("Choose for Sunday");
  expect(screen.queryByRole("checkbox", { name: /Spare mascara/ })).toBeNull();
  await pick("Lipstick");
  expect(world.select(selectRotationPicks, "2026-06-21")).toEqual([lipstick]);
});

test("a kit is named, filled, packed, photographed and deleted", async () => {
  await showApp(world, "Kits");
  await press("New kit", "Save");
  await see("This is needed");
  await fill("Kit name", "Lisbon");
  await press("Save", "Add products");
  await pick("Lipstick", "Serum");
  await pressRole("checkbox", /Serum/);
  await see("1 of 2 packed");

  world.device.picker.willPick([localPicture()]);
  await press("Options for Serum", "Choose from library");
  await settle(world);
  expect(world.select(selectAll.photo)).toMatchObject([{ ownerType: "kitItem" }]);

  await press("Unpack all");
  await see("0 of 2 packed");
  await press("More", "Delete kit", "Delete kit");
  await see("Pack your first kit");
  expect(world.select(selectKits)).toEqual([]);
});

test("a link to a kit that is gone leads to the others", async () => {
  await showApp(world, "Kit", { id: "missing" });
  await press("See all kits");
  await see("Pack your first kit");
});

test("the same shade in the same brand is a possible duplicate", async () => {
  await showApp(world, "BeforeYouBuy");
  await fill("Name", "Another lipstick");
  await fill("Brand", "maison eve");
  await fill("Shade", "ROSEWOOD");
  await see("Same shade and brand");
  await see("Lipstick");
  await press("Category: Any");
  await pressRole("radio", "Makeup");
  await see("1 possible duplicate · 1 unopened backup");
});

test("a scanned code finds the product saved under its shorter form", async () => {
  await world.addProducts([{ name: "Balm", barcode: "012345678905", openedAt: "2026-06-01" }]);
  await showApp(world, "BeforeYouBuy", { scanned: { barcode: "0012345678905" } });
  await see("Same barcode");
  await see("Balm");
});

describe("a wish", () => {
  test("needs a name, and keeps what was typed through an error and a question", async () => {
    await showApp(world, "Wishlist");
    await press("Add wish");
    await fill("Note", "Wait for the sale");
    await press("Save");
    await see("This is needed");
    await press("Close", "Keep editing");
    await fill("Name", " Cloud Blush ");
    await pressRole("radio", "High");
    await press("Save");
    await see("High priority");
    expect(world.select(selectWishes)).toMatchObject([{ name: "Cloud Blush", brand: null, note: "Wait for the sale" }]);
  });

  test("goes only when its product is saved", async () => {
    await world.dispatch(saveWish({ name: "Cloud Blush", brand: "Lumen", priority: 1, note: "Peach" }));
    await showApp(world, "Wishlist");
    await press("Bought Cloud Blush");
    expect(await screen.findByLabelText("Brand")).toHaveDisplayValue("Lumen");
    expect(world.select(selectWishes)).toHaveLength(1);
    await press("Save");
    await settle(world);
    expect(world.select(selectWishes)).toEqual([]);
    expect(world.select(selectAll.product).at(-1)).toMatchObject({ name: "Cloud Blush", notes: "Peach" });
  });
});

test("a product takes a rating and a repurchase note", async () => {
  await showApp(world, "Product", { id: serum.id });
  await pressRole("radio", "4 stars");
  await press(/Repurchase note/);
  await fill("Repurchase note", "In the larger size");
  await press("Save");
  await see("In the larger size");
  expect(world.select(selectProduct, serum.id).rating).toBe(4);
  await press("Clear rating");
  await settle(world);
  expect(world.select(selectProduct, serum.id).rating).toBeNull();
});

test("Insights keeps currencies apart and sets undated purchases aside", async () => {
  await showApp(world, "Insights");
  for (const label of [
    "Makeup: 2",
    "Total: $36.00",
    "Undated: $9.00",
    /May 2026: \$27\.00/,
    /December 2026: 1 product/,
  ]) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
  await pressRole("radio", "EUR");
  expect(screen.getByLabelText("Total: €15.00")).toBeOnTheScreen();
  await pressRole("tab", "Purchase history");
  await see("€15.00 · $27.00");
  await see("Undated");
});
