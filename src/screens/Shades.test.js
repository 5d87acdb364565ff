import { act, fireEvent, screen } from "@testing-library/react-native";
import { createPhone, fill, press, pressRole, showApp } from "../../test/phone";
import { archiveProducts } from "../store/productActions";

const OWNED = [
  { id: "velvet", name: "Velvet Lip", shade: "Rosewood", shadeColor: "#a8424c", type: "lipstick" },
  { name: "Satin Lip", shade: "Old Rose", shadeColor: "#a6444e", type: "lipstick" },
  { name: "Shine", shade: "Brick", shadeColor: "#c0554d", type: "lipGloss" },
  { name: "Lacquer", shade: "Claret", shadeColor: "#a8424c", category: "nail" },
  { name: "Skin Tint", shade: "240W", shadeColor: "#dba87c", type: "foundation" },
  { name: "No Colour", shade: "Clear" },
  { name: "Finished", shade: "Gone", shadeColor: "#a8424d", status: "archived" },
];

const show = async (products, params) => {
  const world = await createPhone({ paid: true });
  await world.addProducts(products);
  await showApp(world, "Shades", params);
  return world;
};

const swatches = () =>
  screen.queryAllByLabelText(/^[^,]+, [^,]+$/).map(({ props }) => props["aria-label"] ?? props.accessibilityLabel);
const likenesses = () =>
  screen.queryAllByText(/^(Same colour|Nearly the same|Close|Similar|Different)$/).map(({ props }) => props.children);

test("says how to add a colour when nothing has one", async () => {
  await show([{ name: "No Colour" }]);
  expect(screen.getByText("No colours yet")).toBeOnTheScreen();
});

test("lists the closest shades that are owned, nearest first, until closed", async () => {
  await show(OWNED);
  expect(screen.getByText(/^5 shades/)).toBeOnTheScreen();
  await pressRole("radio", "Rosewood, Velvet Lip");
  expect(screen.getByText("Close to Rosewood")).toBeOnTheScreen();
  expect(likenesses()).toEqual(["Same colour", "Nearly the same", "Similar", "Different"]);
  expect(screen.getByText(/depend on the light/)).toBeOnTheScreen();
  await press("Close");
  expect(likenesses()).toEqual([]);
});

test("filters by area and then by type, and compares within the filter", async () => {
  await show(OWNED, { productId: "velvet" });
  expect(screen.queryByRole("radio", { name: "Eyes" })).toBeNull();
  await pressRole("radio", "Lips");
  expect(likenesses()).toEqual(["Nearly the same", "Similar"]);
  await pressRole("radio", "Lipstick");
  expect(swatches().sort()).toEqual(["Old Rose, Satin Lip", "Rosewood, Velvet Lip"]);
});

test("goes back to every shade when the filtered ones are gone", async () => {
  const world = await show([OWNED[0], OWNED[4]]);
  await pressRole("radio", "Lips");
  await act(() => world.dispatch(archiveProducts(["velvet"], "finished")));
  expect(swatches()).toEqual(["240W, Skin Tint"]);
});

test("ignores a link to a product that is missing", async () => {
  await show(OWNED, { productId: "nothing" });
  expect(screen.getByText(/^5 shades/)).toBeOnTheScreen();
});

test("a large collection draws only some swatches, and has a rail and a search", async () => {
  const many = Array.from({ length: 1500 }, (_, index) => ({
    name: "Base",
    shade: `N${index}x`,
    shadeColor: `#${(0x804020 + index * 997).toString(16)}`,
  }));
  await show(many);
  expect(swatches().length).toBeLessThan(750);
  expect(screen.getByRole("slider", { name: "Jump to a colour" })).toBeOnTheScreen();
  await fill("Search", "n1499x");
  expect(swatches()).toEqual(["N1499x, Base"]);
  fireEvent.press(screen.getByLabelText("N1499x, Base"));
  expect(likenesses()).toHaveLength(6);
  await fill("Search", "nothing like it");
  expect(screen.getByText("Nothing found")).toBeOnTheScreen();
});
