import { FIRST_SCREEN_PATH } from "../src/store/firstScreen.js";

/** Fills fields of the open product form by their labels. */
export const fillForm = async (app, fields) => {
  for (const [label, value] of Object.entries(fields)) await app.field(label).fill(value);
};

/** Adds a product through the form, and ends on its Detail. */
export const addProduct = async (app, fields) => {
  await app.goto("/product/new");
  await fillForm(app, fields);
  await app.press("Save");
  await app.button("Log use").waitFor();
};

/** A row of the Collection or another list, whose name starts with the product's. */
export const rowOf = (app, name) => app.button(new RegExp(`^${name}`));

export const seeTile = (app, name) => app.role("group", name).waitFor();

// Runs in the page.
const hasFile = async (name) => {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("collection");
  return (await (await folder.getFileHandle(name)).getFile()).size > 0;
};

/** Waits until the app has saved the rows that its next launch starts with. */
export const firstScreenSaved = async ({ page }) => {
  for (let tries = 0; tries < 600; tries++) {
    if (await page.evaluate(hasFile, FIRST_SCREEN_PATH).catch(() => false)) return;
    await page.waitForTimeout(50);
  }
  throw new Error("The first screen was never saved.");
};
