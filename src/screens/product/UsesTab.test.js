import { act, screen } from "@testing-library/react-native";
import { createPhone, fill, press, pressRole, showApp } from "../../../test/phone";
import { archiveProducts, updateProduct } from "../../store/productActions";
import { logUses } from "../../store/usageActions";

const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

const withUses = async (fields, count) => {
  const world = await createPhone();
  const [{ id }] = await world.addProducts([{ name: "Cream", openedAt: "2026-06-01", ...fields }]);
  await world.dispatch(logUses(Array(count).fill({ productId: id }), "2026-06-14"));
  return { world, id };
};

const showUses = async (world, id) => {
  await showApp(world, "Product", { id });
  await pressRole("tab", "Uses");
};

test("a changed price and a removed use update the figures at once", async () => {
  const { world, id } = await withUses({}, 3);
  await showUses(world, id);
  await see("Add a price");
  await act(() => world.dispatch(updateProduct(id, { priceMinor: 2400 })));
  await see("Next use brings it to $6.00");
  expect(await screen.findByLabelText("Uses a week: 3")).toBeOnTheScreen();
  expect(screen.getByLabelText("Last used: Yesterday")).toBeOnTheScreen();

  await press("Log use", /^Delete the use on Jun 15/);
  await see("Removed a use of Cream");
  expect(screen.getByLabelText("Cost per use: $8.00")).toBeOnTheScreen();
});

test("a goal refuses bad input, keeps it, and can be removed with Undo", async () => {
  const { world, id } = await withUses({ priceMinor: 2400 }, 3);
  await showUses(world, id);
  await press(/Set a goal/);
  await fill("Uses to reach", "2.5");
  await press("Save");
  await see(/Enter a whole number/);
  expect(screen.getByDisplayValue("2.5")).toBeOnTheScreen();
  await pressRole("radio", "Cost per use");
  await fill("Cost per use to reach (USD)", "2");
  await press("Save");
  await see("9 to go · $2.00 a use");

  await press(/Goal: 12 uses/, "Remove goal");
  await see("Set a goal");
  await press("Undo");
  await see("9 to go · $2.00 a use");
});

test("a product bought again shows the last one's final figure beside its own", async () => {
  const { world, id } = await withUses({ priceMinor: 2000 }, 8);
  await world.dispatch(archiveProducts([id], "finished"));
  const [again] = await world.addProducts([{ name: "Cream", priceMinor: 2200, previousId: id }]);
  await showUses(world, again.id);
  expect(await screen.findByLabelText("Last one, 8 uses: $2.50")).toBeOnTheScreen();
  expect(screen.getByLabelText("This one, 0 uses: —")).toBeOnTheScreen();
});
