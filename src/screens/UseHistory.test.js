import { screen } from "@testing-library/react-native";
import { createPhone, press, showApp } from "../../test/phone";
import { logUses } from "../store/usageActions";

const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

test("the calendar adds a use to a past day, and the list deletes one with Undo", async () => {
  const world = await createPhone();
  const [{ id }] = await world.addProducts([{ name: "Cream", priceMinor: 2400, openedAt: "2026-01-01" }]);
  await world.dispatch(logUses([{ productId: id, source: "routine" }]));
  await showApp(world, "UseHistory", { id });
  await see(/^10:00\sAM · From a routine/);
  expect(screen.getByRole("button", { name: /June 16, 2026/ })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();

  await press("Previous month", /May 31, 2026, 0 uses/, "Add a use on May 31");
  await see("2 uses · $12.00 a use");
  await see(/^Logged by hand on Jun 15/);
  await press(/^Delete the use on May 31/);
  await see("No uses on this day.");
  await press("Undo");
  expect(await screen.findByRole("button", { name: /May 31, 2026, 1 use/ })).toBeOnTheScreen();
});

test("a link to a product that is gone says so", async () => {
  await showApp(await createPhone(), "UseHistory", { id: "gone" });
  await see("This product is no longer in your collection");
});
