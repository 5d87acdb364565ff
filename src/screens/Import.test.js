import { screen } from "@testing-library/react-native";
import { createPhone, press, pressRole, showApp } from "../../test/phone";
import { workbookOf } from "../../test/workbook";
import { selectKeptProducts } from "../store/slices/products.slice";

const showFile = async (content, options) => {
  const world = await createPhone(options);
  await showApp(world, "Import");
  world.device.documents.willChoose("stash", content);
  await press("Choose file");
  return world;
};

const importAll = async (world, count) => {
  await press(new RegExp(`^Import ${count} product`));
  await screen.findByText(/added$/);
  return world.select(selectKeptProducts);
};

test("a workbook is imported and undone", async () => {
  const world = await showFile(
    workbookOf({
      Stash: [
        ["Name", "Price"],
        ["Tint", 19.99],
        ["Balm", 5],
      ],
    })
  );
  expect(await importAll(world, 2)).toMatchObject([
    { name: "Tint", priceMinor: 1999, currency: "USD" },
    { name: "Balm" },
  ]);
  await press("Undo");
  await screen.findByRole("button", { name: "Import 2 products" });
  expect(world.select(selectKeptProducts)).toEqual([]);
});

test("nothing is imported until the name column and the date order are given", async () => {
  const world = await showFile("Thing,Bought\nTint,03/04/2025");
  await press("Thing: Notes, with this header");
  await pressRole("radio", "Name");
  expect(await screen.findByRole("button", { name: "Import 1 product" })).toBeDisabled();
  await pressRole("radio", "Mar 4, 2025");
  await press(/^Category for 1 product/);
  await pressRole("radio", /Skincare/);
  expect(await importAll(world, 1)).toMatchObject([{ name: "Tint", purchaseDate: "2025-03-04", category: "skincare" }]);
});

test("the currency starts on one that fits the sheet's sign", async () => {
  await showFile("Name,Price\nTint,¥1980");
  expect(await screen.findByRole("button", { name: "Currency of the prices: JPY" })).toBeOnTheScreen();
});

test("past the free limit, Import opens Upgrade and adds nothing", async () => {
  const world = await showFile(`Name${"\nTint".repeat(21)}`);
  await press("Import 21 products");
  expect(world.store.getState().plan.offerReason).toBe("unlimitedProducts");
  expect(world.select(selectKeptProducts)).toEqual([]);
});

test("a failed import says so and keeps the preview", async () => {
  const world = await showFile("Name\nTint");
  jest.spyOn(console, "warn").mockImplementation(() => {});
  jest.spyOn(world.connection, "runAsync").mockRejectedValueOnce(new Error("disk full"));
  await press("Import 1 product");
  expect(await screen.findByRole("alert")).toHaveTextContent(/nothing was changed/);
  expect(await importAll(world, 1)).toHaveLength(1);
});
