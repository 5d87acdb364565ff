import { act, screen } from "@testing-library/react-native";
import { createPhone, fill, press, settle, showApp } from "../../../test/phone";
import { localPicture } from "../../device/images.local";
import { selectPhotos } from "../../store/slices/photos.slice";
import { selectActiveProducts } from "../../store/slices/products.slice";

const CUT_OUT = { result: localPicture({ width: 300, height: 800 }).uri };

let world;
beforeEach(async () => {
  world = await createPhone();
  await showApp(world, "ProductNew");
  world.device.picker.willPick([localPicture()]);
  await press("Add photo", "Choose from library", "Remove background");
});

const engineSends = async (message) => {
  const job = await act(world.device.vision.nextJob);
  await act(async () => job.reply(message));
};

const savedPhotos = async () => {
  await fill("Name", "Velvet");
  await press("Save");
  await screen.findByRole("button", { name: "Log use" });
  await settle(world);
  return world.select(selectPhotos, world.select(selectActiveProducts)[0].id);
};

test("an accepted cut-out takes the photo's place and keeps it as its original", async () => {
  await engineSends(CUT_OUT);
  await press("Use cut-out");
  await screen.findByRole("button", { name: "Restore original" });
  expect(await savedPhotos()).toMatchObject([
    { isolated: true, format: "png", width: 300, original: { format: "jpg" } },
  ]);
});

test.each([
  ["Keep original", ["Keep original"]],
  ["Restore original", ["Use cut-out", "Restore original"]],
])("%s leaves the photo as it was", async (_, buttons) => {
  await engineSends(CUT_OUT);
  await press(...buttons);
  expect(await savedPhotos()).toMatchObject([{ isolated: false, format: "jpg" }]);
  expect(await world.device.files.list("photos")).toHaveLength(1);
});

test("Cancel stops the engine", async () => {
  await engineSends({ progress: 0.25 });
  expect(world.device.vision.isRunning()).toBe(true);
  await press("Cancel");
  expect(world.device.vision.isRunning()).toBe(false);
});

test("a failure can be retried, and a photo with no product is explained", async () => {
  await engineSends({ error: "No memory" });
  await press("Try again");
  await engineSends({ result: null });
  expect(screen.getByRole("alert")).toHaveTextContent(/No product stands out/);
  expect(screen.queryByRole("button", { name: "Use cut-out" })).toBeNull();
});

test("a full disk is shown, and the preview stays for another try", async () => {
  await engineSends(CUT_OUT);
  world.device.files.setFull(true);
  await press("Use cut-out");
  await screen.findByRole("alert");
  world.device.files.setFull(false);
  await press("Use cut-out");
  expect(await screen.findByRole("button", { name: "Restore original" })).toBeOnTheScreen();
});
