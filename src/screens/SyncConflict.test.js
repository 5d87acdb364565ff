import { screen } from "@testing-library/react-native";
import { createPhone, press, pressRole, settle, showApp } from "../../test/phone";
import { contentOf } from "../rules/sync";

test("Detail offers the version that lost field by field, and Undo takes the choice back", async () => {
  const world = await createPhone();
  const [product] = await world.addProducts([{ name: "Cloud Blush", notes: "Later note" }]);
  const content = JSON.stringify({ ...contentOf("product", product), notes: "Earlier note", priceMinor: 1250 });
  await world.put("productVersion", [{ id: "version", productId: product.id, content, editedAt: world.clock.now() }]);
  const stored = () => world.select((state) => state.records.product[product.id]);
  await showApp(world, "Product", { id: product.id });

  await press(/^Edited on two devices/);
  await pressRole("radio", /\$12\.50/);
  await press("Save");
  await settle(world);
  expect(stored()).toMatchObject({ notes: "Later note", priceMinor: 1250 });
  expect(screen.queryByText("Edited on two devices")).toBeNull();

  await press("Undo");
  expect(await screen.findByText("Edited on two devices")).toBeOnTheScreen();
  expect(stored()).toMatchObject({ notes: "Later note", priceMinor: null });
});
