import assert from "node:assert/strict";
import { test } from "node:test";
import { createFormat } from "../src/rules/format.js";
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
  await app.page.waitForFunction(() => document.querySelector("[role=img] svg").getBoundingClientRect().right <= 300);
  await app.inspect("value-narrow");
  await app.role("radio", "EUR").click();
  await app.button(/^Riviera Bronzer.*€1\.14/).waitFor();
  assert.equal(await app.button(/^Taupe Single Shadow/).count(), 0);
});

test("a use is added to a past day, moved and deleted, but never to the future", async (t) => {
  const app = await openSeeded(t, { now, path: ({ product }) => `/product/${product[10].id}/uses` });
  await app.see("4 uses · $4.00 a use");
  assert.ok(await app.button(/October 29, 2026/).isDisabled());
  await app.press(/October 12, 2026, 0 uses/, "Add a use on Oct 12");
  await app.see("5 uses · $3.20 a use");
  await app.button(/October 12, 2026, 1 use/).waitFor();
  await app.inspect("history");

  await app.press(/^Change the day of the use on Oct 12/);
  await app.field("Date").fill("2026-10-29");
  await app.press("Done");
  await app.page.getByRole("alert").waitFor();
  await app.field("Date").fill("2026-10-14");
  await app.press("Done", /October 14, 2026, 1 use/, /^Delete the use on Oct 14/);
  await app.see("4 uses · $4.00 a use");
});

const detailOf =
  (index) =>
  ({ product }) =>
    `/product/${product[index].id}`;
const tile = (app, name) => app.field(name).waitFor();

test("yesterday's ten products are logged in two taps from the Collection", async (t) => {
  const app = await openSeeded(t, { now });
  await app.press("Today", "Same as yesterday");
  await app.see("Logged 10 uses");
  await app.restart("/today");
  await app.see("10 used");
});

test("fifty fast taps are fifty uses, also after a restart", async (t) => {
  const app = await openSeeded(t, { now, path: detailOf(0) });
  await tile(app, "Uses: 35");
  await app.button("Log use").click({ clickCount: 50 });
  await tile(app, "Uses: 85");
  await app.role("tab", "Uses").click();
  // The calendar shows committed uses only.
  await app.button(/October 28, 2026, 50 uses/).waitFor();
  await app.restart(detailOf(0)(app.collection));
  await tile(app, "Uses: 85");
  await tile(app, "Cost per use: $0.32");
});

test("Detail shows the falling cost and a goal that can be changed and reached", async (t) => {
  const app = await openSeeded(t, { now, path: detailOf(0) });
  await app.role("tab", "Uses").click();
  await app.press("Log use");
  await app.see("Next use brings it to $0.73");
  await app.see("18 to go · $0.50 a use");
  await app.role("img", /fell from \$27\.00 on .* to \$0\.75 after 36 uses/).waitFor();
  await app.inspect("detail-uses");

  await app.press(/^Goal: 54 uses/);
  await app.field("Cost per use to reach (USD)").fill("30");
  await app.press("Save");
  await app.see("Enter an amount above zero and below the price");
  await app.role("radio", "Number of uses").click();
  await app.field("Uses to reach").fill("37");
  await app.see("37 uses · $0.73 a use · 1 to go");
  await app.inspect("goal");
  await app.press("Save", "Log use");
  await app.see(/Goal reached for Velvet Lip Colour/);
  await app.page.setViewportSize({ width: 320, height: 1500 });
  await app.see("Goal reached");
  await app.inspect("detail-uses-narrow");
});

test("uses stay on their day across both clock changes and a flight", async (t) => {
  const app = await openSeeded(t, { now: "2025-03-01T12:00:00Z", path: "/today" });
  const session = await app.context.newCDPSession(app.page);
  const travel = (timezoneId) => session.send("Emulation.setTimezoneOverride", { timezoneId });
  const unused = app.collection.product[20];
  const logAt = async (instant, offer) => {
    await app.context.clock.setSystemTime(new Date(instant));
    await app.goto(`/product/${unused.id}`);
    await app.press("Log use");
    await app.button("Undo").waitFor();
    if (!offer) return;
    await app.press(offer);
    await app.see(/^Counted for/);
  };

  await travel("Europe/Berlin");
  await logAt("2025-03-31T00:30:00+02:00", "Count for yesterday");
  await logAt("2025-10-26T00:10:00+02:00");
  await logAt("2025-10-26T23:50:00+01:00");
  await app.context.clock.setSystemTime(new Date("2025-10-28T12:00:00Z"));

  for (const zone of ["America/Los_Angeles", "Pacific/Auckland"]) {
    await travel(zone);
    await app.goto(`/product/${unused.id}/uses`);
    await app.button(/October 26, 2025, 2 uses/).waitFor();
    await app.see("Mar 30, 2025");
  }
});

test("the screens hold at twice the text size", async (t) => {
  const app = await openSeeded(t, { now, path: "/today", args: ["--blink-settings=defaultFontSize=32"] });
  const fits = async (name) => {
    await app.inspect(name);
    assert.ok(await app.page.evaluate(() => document.documentElement.scrollWidth <= innerWidth), name);
  };
  await app.press("Same as yesterday");
  await app.see("10 used");
  await fits("today-large-text");
  await app.goto("/value");
  await app.role("img", /October 2026: \d+ uses/).scrollIntoViewIfNeeded();
  await fits("value-large-text");
  await app.goto(`${detailOf(0)(app.collection)}/uses`);
  await app.button(/October 28, 2026, 1 use/).waitFor();
  await fits("history-large-text");
});

test("the history pages back to the first use", async (t) => {
  const app = await openSeeded(t, { now, path: ({ product }) => `/product/${product[19].id}/uses` });
  await app.see("131 uses · $0.20 a use");
  const days = app.collection.useLog
    .filter(({ productId }) => productId === app.collection.product[19].id)
    .map(({ day }) => day);
  const first = app.text(createFormat("en-US").day(days.sort()[0]));
  await app.page.mouse.move(195, 600);
  for (let turn = 0; turn < 200 && !(await first.isVisible()); turn++) {
    await app.page.mouse.wheel(0, 600);
    await app.page.waitForTimeout(100);
  }
  assert.ok(await first.isVisible());
});
