import { act, screen } from "@testing-library/react-native";
import { createPhone, fill, press, pressRole, settle, showApp } from "../../test/phone";
import { createClock } from "../../test/world";
import { refreshToday } from "../store/slices/app.slice";
import { selectProduct } from "../store/slices/products.slice";
import { logUses } from "../store/usageActions";

const CREAM = { name: "Cream", priceMinor: 2400, openedAt: "2026-06-01" };
const BALM = { name: "Balm", openedAt: "2026-06-01" };

const showToday = async (fields, { earlier = [], ...options } = {}) => {
  const world = await createPhone(options);
  const products = await world.addProducts(fields);
  for (const [index, day] of earlier) await world.dispatch(logUses([{ productId: products[index].id }], day));
  await showApp(world, "Today");
  return { world, products };
};

const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const storedUses = (world) => world.db.read((tx) => tx.find("useLog", "deletedAt IS NULL"));

test("a tap ticks with the new cost, the plus repeats, and a tap takes one off", async () => {
  const { world } = await showToday([CREAM]);
  await pressRole("checkbox", /^Cream/);
  await see("Logged Cream · $24.00 a use");
  expect(world.device.haptics.played).toEqual(["tick"]);
  await press("Log another use of Cream");
  await see("2 uses · $12.00 a use");
  await pressRole("checkbox", /^Cream, used 2 times/);
  await see("1 use · $24.00 a use");
  await pressRole("checkbox", /^Cream/);
  await see("0 used");
  expect(screen.getByRole("checkbox", { name: /^Cream/ })).not.toBeChecked();
});

test("Same as yesterday logs them all, and one Undo takes them back", async () => {
  const earlier = [0, 0, 1].map((index) => [index, "2026-06-14"]);
  const { world } = await showToday([CREAM, BALM], { earlier });
  await press("Same as yesterday");
  await see("Logged 3 uses");
  await see("2 used");
  await press("Undo");
  await see("0 used");
  expect(await storedUses(world)).toHaveLength(3);
});

test("after a gap the last day with uses is offered by its date", async () => {
  await showToday([CREAM], { earlier: [[0, "2026-06-09"]] });
  await press("Same as Jun 9");
  await see("1 used");
  await press("Same as Jun 9");
  await see("Everything is logged already");
});

test("a failed write takes the tick back and says so", async () => {
  const { world } = await showToday([CREAM]);
  await world.connection.execAsync("PRAGMA query_only = true");
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  await pressRole("checkbox", /^Cream/);
  await see(/it wasn't counted/);
  expect(screen.getByRole("checkbox", { name: /^Cream/ })).not.toBeChecked();
  warn.mockRestore();
});

test("logging an unopened product offers to mark it opened on that day", async () => {
  const { world, products } = await showToday([{ name: "Serum" }]);
  await pressRole("radio", /June 13/);
  await settle(world);
  await pressRole("checkbox", /^Serum/);
  await press("Mark opened");
  await see("Marked Serum as opened");
  expect(world.select(selectProduct, products[0].id)).toMatchObject({ status: "opened", openedAt: "2026-06-13" });
});

test("the screen turns over at midnight, and a use just after it can count for yesterday", async () => {
  const clock = createClock(new Date(2026, 5, 15, 23, 50));
  const { world } = await showToday([CREAM, BALM], { clock, earlier: [[1, "2026-06-15"]] });
  await see("1 used");
  clock.set(new Date(2026, 5, 16, 0, 30));
  await act(async () => world.dispatch(refreshToday()));
  await see("0 used");
  await pressRole("checkbox", /^Cream/);
  await press("Count for yesterday");
  await see("Counted for Jun 15, 2026");
  expect((await storedUses(world)).map(({ day }) => day)).toEqual(["2026-06-15", "2026-06-15"]);
});

test("the use that reaches a goal is celebrated, and the next is not", async () => {
  const { world } = await showToday([{ ...CREAM, goalCostMinor: 1200 }], { earlier: [[0, "2026-06-14"]] });
  await pressRole("checkbox", /^Cream/);
  await see(/Goal reached for Cream/);
  await press("Log another use of Cream");
  await see("Logged Cream · $8.00 a use");
  expect(world.device.haptics.played).toEqual(["tick", "success", "tick"]);
});

test("neglected products come back, and search finds any product", async () => {
  await showToday([CREAM, { name: "Crème Blush", openedAt: "2026-01-01" }], {
    earlier: [
      [0, "2026-06-14"],
      [1, "2026-03-13"],
    ],
  });
  await see("Not used lately");
  await see("Last used 94 days ago");
  await fill("Search", "creme");
  expect(screen.getAllByRole("checkbox")).toHaveLength(1);
  await fill("Search", "zzz");
  await see("Nothing matches");
});

test("a use that arrives from elsewhere is ticked", async () => {
  const { world, products } = await showToday([CREAM]);
  const use = {
    id: "synced",
    productId: products[0].id,
    day: "2026-06-15",
    usedAt: world.clock.now(),
    source: "manual",
  };
  await act(() => world.put("useLog", [use]));
  await see("1 used");
  expect(screen.getByRole("checkbox", { name: /^Cream/ })).toBeChecked();
});

test("with no products it says what to do", async () => {
  await showToday([]);
  await see("Nothing to tick yet");
});
