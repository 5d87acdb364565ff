import { screen } from "@testing-library/react-native";
import { fillCollection, savedFile } from "../../../test/backups";
import { createPhone, press, showApp } from "../../../test/phone";
import { createWorld } from "../../../test/world";
import { selectKeptProducts } from "../../store/slices/products.slice";

test.each([
  ["Export CSV", "export"],
  ["Export PDF", "export"],
  ["Back up now", "backups"],
  ["Save backup file", "backups"],
])("on free, %s opens Upgrade", async (name, feature) => {
  const world = await createPhone();
  await showApp(world, "Settings");
  await press(name);
  expect(world.store.getState().plan.offerReason).toBe(feature);
});

test("restoring a file asks first, and works on free", async () => {
  const other = await createWorld({ paid: true });
  await fillCollection(other);
  const file = await savedFile(other);
  const world = await createPhone();
  await world.addProducts([{ name: "Mine" }]);
  await showApp(world, "Settings");

  const chosen = world.device.documents.willChoose("backup.tar", file);
  await press("Restore from file");
  expect(await screen.findByText(/^2 products · 1 use · 1 photo/)).toBeOnTheScreen();
  await press("Cancel");
  expect(world.select(selectKeptProducts)).toMatchObject([{ name: "Mine" }]);
  expect(chosen.isClosed).toBe(true);

  world.device.documents.willChoose("backup.tar", file);
  await press("Restore from file", "Restore");
  expect(await screen.findByText("Collection restored")).toBeOnTheScreen();
  expect(world.select(selectKeptProducts)).toHaveLength(2);
  expect(screen.getByText("Before a restore · 1 product")).toBeOnTheScreen();
});

test("a full disk is named, and nothing is shared", async () => {
  const world = await createPhone({ paid: true });
  await world.addProducts([{}]);
  world.device.files.setFull(true);
  await showApp(world, "Settings");
  await press("Save backup file");
  expect(await screen.findByRole("alert")).toHaveTextContent(/Free up some storage/);
  expect(world.device.documents.shared).toEqual([]);
});
