import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createPhone, fill, pickDay, press, pressRole, settle, showApp } from "../../test/phone";
import { selectBrowsedProducts } from "../store/slices/browse.slice";
import { selectActiveCount, selectActiveProducts, selectOpenedProducts } from "../store/slices/products.slice";

const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const seeTile = async (name) => expect(await screen.findByLabelText(name)).toBeOnTheScreen();

test("a fresh install shows the empty Collection", async () => {
  await showApp(await createPhone());
  await see("Add your first product");
  expect(screen.queryByRole("button", { name: /^Log use of/ })).toBeNull();
});

test("with 20 active products on free, Add opens Upgrade and no form", async () => {
  const world = await createPhone();
  await world.addProducts(Array(20).fill({}));
  await showApp(world);
  await press("Add product");
  await see(/The free plan holds 20 active products/);
  expect(screen.queryByLabelText("Name")).toBeNull();
});

test("a product opened on 31 January with a PAO of 1 is used by 29 February", async () => {
  await showApp(await createPhone());
  await press("Add product");
  await fill("Name", "Mascara");
  await pickDay(/^Opened date/, "2024-01-31");
  await fill("PAO months", "1");
  await press("Save");
  await seeTile("Use by: Feb 29, 2024");
  await see("Review due");
});

test("24.00 over three uses is 8.00 a use, and a dash before any", async () => {
  const world = await createPhone();
  const [{ id }] = await world.addProducts([{ priceMinor: 2400, openedAt: "2026-01-01" }]);
  await showApp(world, "Product", { id });
  await seeTile("Cost per use: —");
  await press("Log use", "Log use", "Log use");
  await seeTile("Cost per use: $8.00");
  await settle(world);
});

test("an archived product leaves the Collection and keeps its five uses", async () => {
  const world = await createPhone();
  const [{ id }] = await world.addProducts([{ name: "Toner" }, { name: "Serum" }]);
  const use = (_, index) => ({ id: `use${index}`, productId: id, usedAt: 1, day: "2026-06-01", source: "manual" });
  await world.put("useLog", Array.from({ length: 5 }, use));
  await showApp(world, "Product", { id });
  await press("More", "Archive");
  await see("1 product");
  expect(screen.queryByText("Toner")).toBeNull();
  expect(world.select(selectActiveCount)).toBe(1);
  await press("Menu", "Archive");
  await see("5 uses");
  await see("Finished · Jun 15, 2026");
});

test("a failed save says so and keeps what was typed", async () => {
  const world = await createPhone();
  await showApp(world, "ProductNew");
  await fill("Name", "Serum");
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  await world.connection.execAsync("PRAGMA query_only = ON");
  await press("Save");
  await see(/That didn't work/);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Serum");

  await world.connection.execAsync("PRAGMA query_only = OFF");
  await press("Save");
  await seeTile("Uses: 0");
  expect(world.select(selectActiveProducts)).toMatchObject([{ name: "Serum" }]);
});

test("a type suggests a PAO without filling it in", async () => {
  await showApp(await createPhone(), "ProductNew");
  await press(/^Type/);
  await pressRole("radio", "Mascara");
  expect(screen.getByLabelText("PAO months")).toHaveDisplayValue("");
  await press("Suggestion: 6M");
  expect(screen.getByLabelText("PAO months")).toHaveDisplayValue("6");
});

test("notes are edited from Detail, which also shows the price per unit", async () => {
  const world = await createPhone();
  const [{ id }] = await world.addProducts([{ priceMinor: 3900, size: 30, sizeUnit: "ml" }]);
  await showApp(world, "Product", { id });
  await see("$1.30");
  await press("Add a note");
  await fill("Notes", "Too warm in winter");
  await press("Save");
  await see("Too warm in winter");
  expect(world.select(selectActiveProducts)[0].notes).toBe("Too warm in winter");
});

test("logging a use does not move a row that is sorted by uses", async () => {
  const world = await createPhone();
  await world.addProducts([
    { name: "Aloe", openedAt: "2026-01-01" },
    { name: "Balm", openedAt: "2026-01-01" },
  ]);
  await showApp(world);
  await press("By use-by");
  await pressRole("radio", "Uses");
  await press("Log use of Balm");
  await settle(world);
  expect(world.select(selectBrowsedProducts).map(({ name }) => name)).toEqual(["Aloe", "Balm"]);
  await see("1 use");
});

test("a long press selects, and the action reaches only products in sight", async () => {
  const world = await createPhone();
  await world.addProducts([{ name: "Aloe" }, { name: "Balm" }]);
  await showApp(world);
  fireEvent(await screen.findByText("Aloe"), "longPress");
  await press("Select all");
  await fill("Search", "balm");
  await press("Mark opened");
  await see("Marked as opened today");
  expect(world.select(selectOpenedProducts)).toMatchObject([{ name: "Balm", openedAt: "2026-06-15" }]);
});

test("days left are counted again on return to the foreground", async () => {
  const world = await createPhone();
  await world.addProducts([{ useByOverride: "2026-06-17" }]);
  AppState.addEventListener.mockClear();
  await showApp(world);
  await see("2 days");
  world.clock.advance(86_400_000);
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => ["background", "active"].forEach((state) => listeners.forEach((listener) => listener(state))));
  await see("1 day");
});

test.each([
  ["19,99 €", "€19.99"],
  ["£5", "£5.00"],
  ["1980 JPY", "¥1,980"],
  ["$19.99", "$19.99"],
])("a price typed as %s is saved as %s", async (typed, shown) => {
  await showApp(await createPhone(), "ProductNew");
  await fill("Name", "Blush");
  await fill("Price", typed);
  await press("Save");
  await see(shown);
});

test("Detail shows the reminder that was chosen", async () => {
  await showApp(await createPhone(), "ProductNew");
  await fill("Name", "Blush");
  await pressRole("radio", "30 days");
  await press("Save");
  await screen.findByRole("button", { name: "Log use" });
  await see("Review every 30 days");
});

test("a link cannot edit a deleted product", async () => {
  const world = await createPhone();
  const [{ id }] = await world.addProducts([{ deletedAt: world.clock.now() }]);
  await showApp(world, "ProductEdit", { id });
  await see("This product isn't here");
});

test("a link with an unknown category starts the form on the usual one", async () => {
  await showApp(await createPhone(), "ProductNew", { category: "hats" });
  await see("Makeup");
});

test("a wrong price range says why the filters cannot be applied", async () => {
  const world = await createPhone();
  await world.addProducts([{ priceMinor: 100 }]);
  await showApp(world, "Filters");
  await fill("From", "abc");
  await see("Check: Price");
});
