import { act, screen } from "@testing-library/react-native";
import { createPhone, fill, press, settle, showApp } from "../../test/phone";
import { localPicture } from "../device/images.local";
import { addWatchTerms } from "../store/ingredientActions";
import { deleteProducts } from "../store/productActions";
import { selectProduct } from "../store/slices/products.slice";

let world;
beforeEach(async () => (world = await createPhone()));

const highlights = () => screen.queryAllByTestId("highlight").map(({ props }) => props.children);
const typedText = () => screen.getByLabelText("Ingredients").props.value;

const chooseLabel = async () => {
  world.device.picker.willPick([localPicture()]);
  await press("Choose from library");
  const job = await act(world.device.vision.nextJob);
  return (message) => act(async () => job.reply(message));
};

test("a watched term is highlighted in a pasted list", async () => {
  await showApp(world, "Ingredients");
  await press("Edit watchlist");
  await fill("Ingredient to watch", "Fragrance");
  await press("Add");
  await screen.findByText("fragrance");
  await press("Back");
  await fill("Ingredients", "Aqua, Parfum (Fragrance), Talc");
  expect(highlights()).toEqual(["Parfum", "Fragrance"]);
  expect(screen.getByText("Match")).toBeOnTheScreen();
});

test("a label is read with progress, added to the text and saved to a product", async () => {
  const [{ id }] = await world.addProducts([{ name: "Day Cream" }]);
  await world.dispatch(addWatchTerms("limonene, paraben"));
  await showApp(world, "Ingredients");
  await fill("Ingredients", "Aqua,");
  const reply = await chooseLabel();
  await reply({ progress: 0.4 });
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 40 });
  await reply({ result: "Methylparaben, Lmonene" });
  expect(screen.getByText("Possible")).toBeOnTheScreen();
  expect(screen.getByText("Part of a word")).toBeOnTheScreen();
  expect(world.device.picker.released).toHaveLength(1);

  await press("Save to a product", /^Day Cream/);
  await screen.findByText("Saved to Day Cream");
  expect(world.select(selectProduct, id)).toMatchObject({
    ingredientsText: "Aqua,\n\nMethylparaben, Lmonene",
    ingredientsScanned: true,
  });
});

test.each([
  [{ result: "l 8\nIi" }, /No text could be read/],
  [{ error: "Out of memory" }, /couldn't be processed/],
])("a photo that gives %j says so, and is not shown as having no matches", async (message, explanation) => {
  await world.dispatch(addWatchTerms("talc"));
  await showApp(world, "Ingredients");
  const reply = await chooseLabel();
  await reply(message);
  expect(screen.getByRole("alert")).toHaveTextContent(explanation);
  expect(screen.queryByText("Watchlist matches")).toBeNull();
});

test("cancelling stops the engine and keeps the text", async () => {
  await showApp(world, "Ingredients");
  await fill("Ingredients", "Aqua");
  const reply = await chooseLabel();
  await press("Cancel");
  await reply({ result: "Glycerin, Talc" });
  expect(world.device.vision.isRunning()).toBe(false);
  expect(typedText()).toBe("Aqua");
  expect(screen.queryByRole("alert")).toBeNull();
});

test("a denied camera points to the library", async () => {
  world.device.picker.denyCamera();
  await showApp(world, "Ingredients");
  await press("Take photo");
  expect(await screen.findByRole("alert")).toHaveTextContent(/choose from the library/);
});

test("an empty watchlist is not reported as no matches", async () => {
  await showApp(world, "Ingredients");
  await fill("Ingredients", "Talc");
  expect(screen.getByText(/nothing has been checked/)).toBeOnTheScreen();
});

test("a list past the limit is kept but cannot be saved", async () => {
  await showApp(world, "Ingredients");
  await fill("Ingredients", "a".repeat(20_001));
  expect(screen.getByRole("alert")).toHaveTextContent(/20,?000/);
  expect(screen.getByRole("button", { name: "Save to a product" })).toBeDisabled();
  expect(typedText()).toHaveLength(20_001);
});

test("a product's list is replaced only when the user agrees", async () => {
  const [{ id }] = await world.addProducts([{ name: "Day Cream", ingredientsText: "Aqua" }]);
  await showApp(world, "Ingredients");
  await fill("Ingredients", "Talc");
  await press("Save to a product", /^Day Cream/, "Cancel");
  await settle(world);
  expect(world.select(selectProduct, id).ingredientsText).toBe("Aqua");
  await press("Save to a product", /^Day Cream/, "Replace");
  await settle(world);
  expect(world.select(selectProduct, id).ingredientsText).toBe("Talc");
});

test("unsaved text survives Back and the deletion of its product", async () => {
  const [{ id }] = await world.addProducts([{ ingredientsText: "Aqua" }]);
  await showApp(world, "Ingredients", { productId: id });
  await fill("Ingredients", "Aqua, Talc");
  await press("Back", "Keep editing");
  await act(() => world.dispatch(deleteProducts([id])));
  expect(typedText()).toBe("Aqua, Talc");
  expect(screen.getByRole("button", { name: "Save to a product" })).toBeEnabled();
});

test("the watchlist refuses a repeat, and a removal can be undone", async () => {
  await world.dispatch(addWatchTerms("talc"));
  await showApp(world, "Watchlist");
  await fill("Ingredient to watch", "TALC");
  await press("Add");
  expect(await screen.findByRole("alert")).toHaveTextContent(/already on your watchlist/);
  await press("Remove talc");
  await screen.findByText("Nothing watched yet");
  await press("Undo");
  expect(await screen.findByText("talc")).toBeOnTheScreen();
});
