import { act, screen, waitFor } from "@testing-library/react-native";
import { createPhone, press, renderApp, showApp } from "../../test/phone";
import { photoPath } from "../rules/photos";
import { FIRST_SCREEN_PATH, saveFirstScreen } from "../store/firstScreen";
import { selectUseCount } from "../store/slices/uses.slice";

const LAST_PHOTO = { id: "last", ownerType: "product", ownerId: "p39", order: 0, format: "jpg" };

const withForty = async () => {
  const world = await createPhone({ paid: true });
  await world.addProducts(Array.from({ length: 40 }, (_, index) => ({ id: `p${index}`, name: `Tint ${index + 10}` })));
  await world.put("photo", [LAST_PHOTO]);
  return world;
};

test("the first rows show and take a use while the database opens", async () => {
  const world = await withForty();
  await world.dispatch(saveFirstScreen());
  const openDatabase = await world.beginLaunch();
  await renderApp(world);
  await press("Log use of Tint 10");
  expect(screen.getByText("1 use")).toBeTruthy();
  expect(screen.queryByText(/\d products/)).toBeNull();

  await act(openDatabase);
  await screen.findByText("40 products");
  await screen.findByRole("button", { name: "Undo" });
  expect(world.select(selectUseCount, "p0")).toBe(1);
});

test("with no saved rows, a collection that is still being read is not called empty", async () => {
  const world = await withForty();
  const openDatabase = await world.beginLaunch();
  await renderApp(world);
  await screen.findByLabelText("Loading");
  expect(screen.queryByText("Add your first product")).toBeNull();
  await act(openDatabase);
  await screen.findByText("Tint 10");
});

test("Add product, tapped before a full free collection is read, offers the upgrade", async () => {
  const world = await createPhone();
  await world.addProducts(Array.from({ length: 20 }, () => ({})));
  const openDatabase = await world.beginLaunch();
  await renderApp(world);
  await press("Add product");
  await act(openDatabase);
  await screen.findByRole("button", { name: "Lifetime" });
  expect(screen.queryByLabelText("Name")).toBeNull();
});

test("other screens and the clearing of unused photos wait for the whole collection", async () => {
  const world = await withForty();
  await world.dispatch(saveFirstScreen());
  world.device.files.contents.set(photoPath(LAST_PHOTO), new Uint8Array(1));
  world.device.files.contents.set("photos/orphan.jpg", new Uint8Array(1));
  const openDatabase = await world.beginLaunch();
  await renderApp(world, "Product", { id: "p39" });
  await act(() => new Promise((resolve) => setTimeout(resolve, 400)));
  expect(screen.getByLabelText("Loading")).toBeTruthy();

  await act(openDatabase);
  await screen.findByRole("heading", { name: "Tint 49" });
  await waitFor(async () => expect(await world.device.files.list("photos")).toEqual(["last.jpg"]));
});

test("the rows are saved again after a change", async () => {
  const world = await withForty();
  await showApp(world);
  await press("Log use of Tint 11");
  await waitFor(async () => {
    const { records } = JSON.parse(await world.device.files.readText(FIRST_SCREEN_PATH));
    expect(records.useSummary).toMatchObject([{ id: "p1", count: 1 }]);
  });
});
