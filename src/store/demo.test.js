import { createWorld } from "../../test/world";
import { thumbnailPath } from "../rules/photos";
import { seedDemo } from "./demo";
import { archiveProducts } from "./productActions";
import { selectAllows } from "./slices/plan.slice";
import { selectOpenedProducts } from "./slices/products.slice";
import { selectAll } from "./slices/records.slice";
import { selectSettings } from "./slices/settings.slice";

test("the demo fills itself once and then keeps what the visitor changed", async () => {
  const world = await createWorld();
  await world.dispatch(seedDemo());
  const opened = world.select(selectOpenedProducts);
  expect(opened.map(({ storage }) => storage)).toEqual(expect.arrayContaining(["Car", "Bathroom"]));
  expect(world.select(selectSettings)).toMatchObject({ onboarded: true, heatCheck: true });
  expect(world.select(selectAllows, "routines")).toBe(true);
  const photos = world.select(selectAll.photo);
  expect(photos.filter((photo) => world.device.files.contents.has(thumbnailPath(photo)))).toHaveLength(26);

  await world.dispatch(archiveProducts([opened[0].id], "finished"));
  await world.relaunch();
  await world.dispatch(seedDemo());
  expect(world.select(selectOpenedProducts)).toHaveLength(opened.length - 1);
});
