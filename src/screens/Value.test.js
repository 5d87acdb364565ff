import { act, screen } from "@testing-library/react-native";
import { createPhone, pressRole, showApp } from "../../test/phone";
import { archiveProducts, updateProduct } from "../store/productActions";
import { logUses } from "../store/usageActions";

test("Value follows prices, categories and currencies, and a finished product keeps its figure", async () => {
  const world = await createPhone();
  const [lipstick, polish] = await world.addProducts([
    { name: "Lipstick", priceMinor: 2400 },
    { name: "Polish", priceMinor: 1980, currency: "JPY", category: "nail" },
    { name: "Backup", priceMinor: 1500 },
  ]);
  await world.dispatch(
    logUses(
      [lipstick, polish].flatMap(({ id }) => Array(3).fill({ productId: id })),
      "2026-05-20"
    )
  );
  await world.dispatch(archiveProducts([polish.id], "finished"));
  await showApp(world, "Value");

  expect(await screen.findByLabelText(/May 2026: 6 uses/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Average per use: $8.00")).toBeOnTheScreen();
  expect(screen.getByText(/Money in them: \$15\.00/)).toBeOnTheScreen();
  await act(() => world.dispatch(updateProduct(lipstick.id, { priceMinor: 3000 })));
  expect(screen.getByLabelText("Average per use: $10.00")).toBeOnTheScreen();

  await pressRole("radio", "Nails");
  expect(await screen.findByLabelText(/May 2026: 3 uses/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Average per use: ¥660")).toBeOnTheScreen();
  expect(screen.getByText("Finished after 3 uses")).toBeOnTheScreen();
});

test("an empty collection has nothing to weigh up", async () => {
  await showApp(await createPhone(), "Value");
  expect(await screen.findByText("Nothing to weigh up yet")).toBeOnTheScreen();
});
