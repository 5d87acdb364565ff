import { act, fireEvent, screen } from "@testing-library/react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { createPhone, fill, press, pressRole, settle, showApp } from "../../../test/phone";
import { localPicture } from "../../device/images.local";
import { photoPath } from "../../rules/photos";
import { selectPhotos } from "../../store/slices/photos.slice";
import { selectActiveProducts } from "../../store/slices/products.slice";

let world;
beforeEach(async () => void (world = await createPhone()));

const add = async (widths, from = "Choose from library") => {
  world.device.picker.willPick(widths.map((width) => localPicture({ width, height: 1000 })));
  await press("Add photo", from);
  await settle(world);
};

const save = async () => {
  await fill("Name", "Velvet");
  await press("Save");
  await screen.findByRole("button", { name: "Log use" });
  await settle(world);
  const [product] = world.select(selectActiveProducts);
  return { product, photos: world.select(selectPhotos, product.id) };
};

const sizesOf = (photos) => photos.map(({ width, height }) => `${width}x${height}`);

test("saves photos from the library and the camera in the chosen order, and no others", async () => {
  await showApp(world, "ProductNew");
  await add([100, 200, 300]);
  await add([400], "Take a photo");
  await press("Move photo", "Make cover", "Rotate photo", "Rotate photo", "Rotate photo");
  await pressRole("radio", "Photo 2 of 4");
  await press("Move photo", "Move right");
  await pressRole("radio", "Photo 4 of 4");
  await press("Remove photo");

  const { photos } = await save();
  expect(sizesOf(photos)).toEqual(["1000x400", "200x1000", "100x1000"]);
  expect((await world.device.files.list("photos")).sort()).toEqual(photos.map(({ id }) => `${id}.jpg`).sort());
});

test("Undo puts a removed photo back in its place", async () => {
  await showApp(world, "ProductNew");
  await add([100, 200]);
  await press("Remove photo", "Undo");
  const { photos } = await save();
  expect(sizesOf(photos)).toEqual(["100x1000", "200x1000"]);
  expect(await world.device.files.exists(photoPath(photos[0]))).toBe(true);
});

test("stops at five and says so", async () => {
  await showApp(world, "ProductNew");
  await add([100, 200, 300, 400, 500, 600]);
  expect(screen.getByText(/holds up to 5 photos/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add photo" })).toBeNull();
  expect((await save()).photos).toHaveLength(5);
});

test("explains a denied camera, and the library still works", async () => {
  world.device.picker.denyCamera();
  await showApp(world, "ProductNew");
  await press("Add photo", "Take a photo");
  expect(await screen.findByText(/camera is off for this app/)).toBeOnTheScreen();
  await add([100]);
  expect(screen.queryByText(/camera is off for this app/)).toBeNull();
});

test("takes up a photo that was shot while Android had closed the app", async () => {
  world.device.picker.pickedWhileClosed([localPicture({ width: 700, height: 1000 })]);
  await showApp(world, "ProductNew");
  expect(sizesOf((await save()).photos)).toEqual(["700x1000"]);
});

test("a discarded form leaves no files", async () => {
  await showApp(world, "ProductNew");
  await add([100, 200]);
  await press("Rotate photo", "Back", "Discard");
  await settle(world);
  expect([...world.device.files.contents.keys()]).toEqual([]);
});

test("the shade's colour comes from a tap on the photo", async () => {
  await showApp(world, "ProductNew");
  await add([100]);
  await press("Pick a colour");
  const photo = screen.getByRole("button", { name: "Pick the colour from the photo" });
  fireEvent.press(photo, { nativeEvent: { locationX: 10, locationY: 10 } });
  await settle(world);
  await press("Use this colour");
  expect((await save()).product.shadeColor).toBe("#a8424c");
});

test("a typed colour is checked and stored in one spelling", async () => {
  await showApp(world, "ProductNew");
  await press("Pick a colour");
  await fill("Colour code", "#12");
  await press("Use this colour");
  expect(screen.getByText(/such as #a8424c/)).toBeOnTheScreen();
  await fill("Colour code", "F0A");
  await press("Use this colour");
  expect((await save()).product.shadeColor).toBe("#ff00aa");
});

test("Detail opens its photos full screen and steps through them", async () => {
  await showApp(world, "ProductNew");
  await add([100, 200]);
  await save();
  await press("View photo 2 of 2");
  expect(screen.getByRole("button", { name: "Next photo" })).toBeDisabled();
  await press("Previous photo");
  expect(screen.getByText("Photo 1 of 2")).toBeOnTheScreen();
  await press("Close");
  expect(screen.queryByText("Photo 1 of 2")).toBeNull();
});

test("a row shows a synced photo once its bytes arrive", async () => {
  const photo = { id: "synced", ownerType: "product", ownerId: "lip", order: 0, format: "jpg" };
  const thumbnails = () => screen.queryAllByTestId("thumbnail", { includeHiddenElements: true });
  await world.addProducts([{ id: "lip" }]);
  await world.put("photo", [photo]);
  await showApp(world);
  expect(thumbnails()).toHaveLength(0);
  await act(() => world.device.files.write(photoPath(photo), Uint8Array.of(1)));
  await settle(world);
  expect(thumbnails()).toHaveLength(1);
});

// A phone throws without one, and the library skips that check in tests.
test("every gesture in the form and the colour sheet has a gesture root above it", async () => {
  await showApp(world, "ProductNew");
  await add([100, 200]);
  await press("Pick a colour");
  const isRooted = (node) => !!node && (node.type === GestureHandlerRootView || isRooted(node.parent));
  expect(screen.UNSAFE_getAllByType(GestureDetector).map(isRooted)).toEqual([true, true, true, true]);
});
