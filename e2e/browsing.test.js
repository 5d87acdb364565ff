import assert from "node:assert/strict";
import { test } from "node:test";
import { rowOf } from "./products.js";
import { openSeeded } from "./seed.js";

const logButtons = (app) => app.button(/^Log use of/);

test("search looks through notes, and a filtered list shows its value", async (t) => {
  const app = await openSeeded(t, {
    prepare: (world) =>
      world.addProducts([
        {
          name: "Hypnôse",
          brand: "Lancôme",
          notes: "Bought in Kraków for the wedding",
          priceMinor: 3200,
          currency: "EUR",
        },
      ]),
  });
  await logButtons(app).first().waitFor();
  await app.inspect("collection");
  await app.field("Search").fill("krakow lancome");
  await app.see("1 product · €32.00");
  await app.see("Kraków");
  await app.inspect("collection-search");
  await app.field("Search").fill("no such thing");
  await app.press("Show everything");
  await rowOf(app, "Lash Lift").waitFor();
});

test("the grid and sort are remembered, and filters narrow the list", async (t) => {
  const app = await openSeeded(t);
  await app.press("Filter and sort");
  await app.role("radio", "Photo grid").click();
  await app.role("radio", "Name").click();
  await app.role("checkbox", "Car").click();
  await app.inspect("filters");
  await app.press("Show 2 products");
  await app.see(/^2 products · /);

  await app.restart();
  await app.button("By name").waitFor();
  const [first, second] = await Promise.all([0, 1].map((index) => logButtons(app).nth(index).boundingBox()));
  assert.equal(first.y, second.y);
  await app.inspect("collection-grid");
});

test("a long press selects many, and archiving them can be undone", async (t) => {
  const app = await openSeeded(t);
  const before = await app.text(/^\d+ products$/).innerText();
  await rowOf(app, "Lash Lift").click({ delay: 900 });
  await app
    .role("checkbox", /^Second Skin/)
    .first()
    .click();
  await app.see("2 selected");
  await app.inspect("collection-selecting");
  await app.press("Archive");
  await app.see(`${parseInt(before) - 2} products`);
  await app.press("Undo");
  await app.see(before);
});

test("a long list keeps its place, and stays virtual, behind another screen", async (t) => {
  const app = await openSeeded(t, { size: "usual" });
  await logButtons(app).first().hover();
  await app.page.mouse.wheel(0, 6000);
  await app.page.waitForFunction(() => [...document.querySelectorAll("div")].some((view) => view.scrollTop > 5000));
  await app.press("Today");
  await app.role("heading", "Today").waitFor();
  assert.ok((await app.page.locator("[aria-label^='Log use of']").count()) < 60);
  await app.press("Back");
  await app.page.waitForFunction(() => [...document.querySelectorAll("div")].some((view) => view.scrollTop > 5000));
  assert.ok((await logButtons(app).count()) < 60);
});

test("the browser's Back closes a sheet first, and then the screen", async (t) => {
  const app = await openSeeded(t);
  await rowOf(app, "Lash Lift").click();
  await app.press("More", "Delete");
  await app.see("Delete this product?");
  // A Back that the page holds up never ends as a navigation.
  await app.page.goBack({ timeout: 500 }).catch(() => {});
  await app.gone("Delete this product?");
  await app.button("Log use").waitFor();
  await app.page.goBack();
  await rowOf(app, "Lash Lift").waitFor();
});
