import assert from "node:assert/strict";
import { test } from "node:test";
import { openSeeded } from "./seed.js";

const now = new Date(2026, 9, 28, 10);
const row = (app, name) => app.role("checkbox", new RegExp(`^${name}`)).first();
const topOf = async (locator) => (await locator.boundingBox()).y;

test("Today ticks, repeats and unticks without moving a row", async (t) => {
  const app = await openSeeded(t, { now, path: "/today" });
  await app.see("0 used");
  await app.inspect("today-start");
  const tops = () => Promise.all(["Barrier Cream", "Milk Cleanser"].map((name) => topOf(row(app, name))));
  const before = await tops();
  await row(app, "Barrier Cream").click();
  await app.see("Logged Barrier Cream · $0.25 a use");
  await row(app, "Milk Cleanser").click();
  await app.press("Log another use of Milk Cleanser");
  await app.see("114 uses · $0.14 a use");
  await app.see("2 used");
  assert.deepEqual(await tops(), before);
  await app.inspect("today");

  await row(app, "Milk Cleanser, used 2 times").click();
  await app.see("113 uses · $0.14 a use");
  await row(app, "Milk Cleanser").click();
  await app.see("1 used");

  await app.field("Search").fill("taupe");
  await app.see("Last used 94 days ago");
  await app.press("Clear text");
  await app.role("radio", /October 27/).click();
  await app.see("10 used");
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.inspect("today-narrow");
});

test("Value ranks each currency apart", async (t) => {
  const app = await openSeeded(t, { now, path: "/value" });
  await app.see("Best cost per use");
  await app.role("img", /October 2026: \d+ uses/).waitFor();
  await app.button(/^Taupe Single Shadow.*\$4\.00/).waitFor();
  await app.inspect("value");
  await app.page.setViewportSize({ width: 320, height: 2400 });
  await app.inspect("value-narrow");
  await app.role("radio", "EUR").click();
  await app.button(/^Riviera Bronzer.*€1\.14/).waitFor();
  assert.equal(await app.button(/^Taupe Single Shadow/).count(), 0);
});

test("a use is added to a past day, moved and deleted, but never to the future", async (t) => {
  const app = await openSeeded(t, { now, path: ({ product }) => `/product/${product[10].id}/uses` });
  await app.see("Taupe Single Shadow · 4 uses · $4.00 a use");
  assert.ok(await app.button(/October 29, 2026/).isDisabled());
  await app.press(/October 12, 2026, 0 uses/, "Add a use on Oct 12");
  await app.see("Taupe Single Shadow · 5 uses · $3.20 a use");
  await app.button(/October 12, 2026, 1 use/).waitFor();
  await app.inspect("history");

  await app.press(/^Change the day of the use on Oct 12/);
  await app.field("Date").fill("2026-10-29");
  await app.press("Done");
  await app.page.getByRole("alert").waitFor();
  await app.field("Date").fill("2026-10-14");
  await app.press("Done", /October 14, 2026, 1 use/, /^Delete the use on Oct 14/);
  await app.see("Taupe Single Shadow · 4 uses · $4.00 a use");
});
