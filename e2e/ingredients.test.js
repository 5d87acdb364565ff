import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./harness.js";
import { addProduct } from "./products.js";
import { chooseFromLibrary, drawPicture, scanLabel } from "./visionSteps.js";

const LABEL = ["Ingredients: Aqua, Glycerin, Sodium Chloride, Phenoxy-", "ethanol, Methylparaben, Parfum, Citric Acid"];

const watch = async (app, terms) => {
  await app.press("Edit watchlist");
  await app.field("Ingredient to watch").fill(terms);
  await app.page.keyboard.press("Enter");
  await app
    .button(/^Remove /)
    .first()
    .waitFor();
  await app.inspect("watchlist");
  await app.press("Back");
};

const highlights = (app) => app.page.getByTestId("highlight").filter({ visible: true }).allTextContents();

test("a watched term is highlighted in a pasted list", async (t) => {
  const app = await openApp(t, { path: "/ingredients" });
  await app.role("heading", "Ingredient scan").waitFor();
  await app.inspect("ingredients-empty");
  await watch(app, "fragrance");
  await app.field("Ingredients").fill("Aqua, Parfum (Fragrance), Talc");
  await app.see("Match");
  assert.deepEqual(await highlights(app), ["Parfum", "Fragrance"]);
  await app.press("Back", "Keep editing");
  assert.match(await app.field("Ingredients").inputValue(), /Talc/);
});

test("the engine loads on first use, reads a label either way up, and admits when it cannot", async (t) => {
  const requested = [];
  const app = await openApp(t, {
    path: "/ingredients",
    viewport: { width: 320, height: 640 },
    before: ({ context }) => context.on("request", (request) => requested.push(request.url())),
  });
  await watch(app, "fragrance, paraben, phenoxyethanol");
  assert.deepEqual(
    requested.filter((url) => url.includes("vendor/vision")),
    []
  );

  await chooseFromLibrary(app, await drawPicture(app, { lines: LABEL }));
  await app.press("Cancel");
  assert.equal(await app.field("Ingredients").inputValue(), "");

  assert.equal(await scanLabel(app, await drawPicture(app)), "");
  await app.see(/No text could be read/);
  await app.inspect("ingredients-unreadable");

  await app.context.setOffline(true);
  for (const turns of [0, 1]) {
    await scanLabel(app, await drawPicture(app, { lines: LABEL, turns }));
    await app.see("Synonym");
    assert.deepEqual(await highlights(app), ["Phenoxy-\nethanol", "paraben", "Parfum"]);
  }
  await app.text("Synonym").scrollIntoViewIfNeeded();
  await app.inspect("ingredients-scanned");

  await chooseFromLibrary(app, { name: "label.jpg", mimeType: "image/jpeg", buffer: Buffer.from("not a picture") });
  await app.role("alert").filter({ hasText: /\w/ }).waitFor();
  assert.match(await app.field("Ingredients").inputValue(), /Glycerin/);
});

test("a product's matches follow the watchlist", async (t) => {
  const app = await openApp(t);
  await addProduct(app, { Name: "Day Cream" });
  await app.role("tab", /^Safety/).click();
  await app.press("Add ingredients");
  await app.field("Ingredients").fill("Aqua, Glycerin, Methylparaben, PEG-40 Stearate, Parfum");
  await app.press("Save", "Start a watchlist");
  await app.field("Ingredient to watch").fill("paraben, peg-4, fragrance");
  await app.press("Add");
  await app.button("Remove paraben").waitFor();
  await app.press("Back");
  await app.see("Part of a word");
  assert.deepEqual(await highlights(app), ["paraben", "Parfum"]);
  await app.page.getByTestId("highlight").last().scrollIntoViewIfNeeded();
  await app.inspect("ingredients-detail");
});
