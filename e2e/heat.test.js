import assert from "node:assert/strict";
import { test } from "node:test";
import { webSite } from "../server/site.js";
import { startTestServer } from "../test/server.js";
import { openApp, WEB_DIR } from "./harness.js";
import { addProduct, rowOf } from "./products.js";
import { openSeeded } from "./seed.js";

const MINUTE_MS = 60_000;
const NOW = Date.parse("2026-07-15T14:00:00Z");
const HINT = /^Heat hint/;
const ON = { heatCheck: true, temperatureUnit: "celsius" };

/** The showcase in Phoenix at 07:00, where a station 9 km away reads `tempC` and read 41 °C yesterday afternoon. */
const openInPhoenix = async (t, { tempC = 34, ...options } = {}) => {
  const server = await startTestServer({ site: webSite(WEB_DIR), clock: { now: () => NOW } });
  const row = (value, minutesAgo) => `33.48,-112,${value},${new Date(NOW - minutesAgo * MINUTE_MS).toISOString()}`;
  await server.load("weather", ["lat,lon,tempC,observedAt", row(tempC, 20), row(41, 15 * 60)].join("\n"));
  const requests = [];
  try {
    const app = await openSeeded(t, {
      server,
      now: NOW,
      timezoneId: "America/Phoenix",
      geolocation: { latitude: 33.41234, longitude: -112.04321 },
      permissions: ["geolocation"],
      ...options,
      before: async (opened) => {
        opened.context.on("request", (request) => request.url().includes("/weather") && requests.push(request));
        await options.before?.(opened);
      },
    });
    return Object.assign(app, { requests });
  } finally {
    t.after(server.close);
  }
};

test("from the switch to the hint, a move and its Undo", async (t) => {
  const app = await openInPhoenix(t, { path: "/settings" });
  await app.role("switch", "Heat check").click();
  await app.see(/rounded to about 11 km/);
  await app.inspect("heat-explain");
  assert.equal(app.requests.length, 0);
  await app.press("Turn on");
  await app.see("The heat check is on");
  await app.role("radio", "Celsius (°C)").click();
  await app.inspect("heat-settings");

  await app.press("Back");
  await app.button("Heat hint: 34 °C nearby, 3 opened products in Car and Bathroom").waitFor();
  await app.inspect("heat-collection");
  await app.page.reload();
  await app.press(HINT);
  await app.see(/^Read \d+ min ago, 9 km away$/);
  await app.inspect("heat-storage");
  assert.deepEqual(
    app.requests.map((request) => [new URL(request.url()).search, request.headers().authorization]),
    [["?lat=33.4&lon=-112", undefined]]
  );

  await app.press("Move 2 from Car");
  await app
    .button(/^Vanity drawer/)
    .last()
    .waitFor();
  await app.inspect("heat-move");
  await app.press(/^Vanity drawer/);
  await app.see("Moved 2 products to Vanity drawer");
  await app.press("Undo");
  await app.press("Move 1 from Bathroom");
  await app.field("New or existing place").fill("Cool cupboard");
  await app.press("Move there", "Back");
  await app.button("Heat hint: 34 °C nearby, 2 opened products in Car").waitFor();

  await app.press("Not today");
  await app.button(HINT).waitFor({ state: "detached" });
});

test("a cool morning recalls yesterday's heat, on a small phone", async (t) => {
  const app = await openInPhoenix(t, { tempC: 27, settings: ON, viewport: { width: 320, height: 640 } });
  await app.see(/^It reached 41 °C nearby yesterday at 4:00\sPM$/);
  assert.equal(await app.button(HINT).count(), 0);
  await app.inspect("heat-morning");
  await app.press(/^Earlier heat/);
  await app.see(/about 49 °C in an hour/);
  await app.inspect("heat-morning-storage");
});

test("Detail shows the hint and the days that were checked", async (t) => {
  const app = await openInPhoenix(t, { settings: ON, path: ({ product }) => `/product/${product[0].id}` });
  await app.button("Heat hint: 34 °C nearby, 1 opened product in Car").waitFor();
  await app.inspect("heat-detail");
  await app.role("tab", "Safety").click();
  await app.see(/on 2 of 2 checked days\. The highest reading was 41 °C/);
  await app.text(/weren't checked are unknown/).scrollIntoViewIfNeeded();
  await app.inspect("heat-history");
});

test("denied location turns the check off, and a typed temperature still gives the advice", async (t) => {
  const deny = ({ page }) =>
    page.addInitScript(() => (navigator.geolocation.getCurrentPosition = (_, fail) => fail({ code: 1 })));
  const app = await openInPhoenix(t, { path: "/storage", settings: ON, permissions: [], before: deny });
  await app.see(/^Location was denied/);
  await app.inspect("heat-denied");
  await app.press("Check a temperature by hand");
  await app.field("Temperature in °C").fill("31,5");
  await app.press("Check");
  await app.see("Too warm");
  await app.inspect("heat-typed");
  assert.equal(app.requests.length, 0);
});

test("a server that never answers ends in Couldn't check, and a retry recovers", async (t) => {
  const hang = ({ context }) => context.route("**/weather?*", () => {});
  const app = await openInPhoenix(t, { path: "/storage", settings: ON, before: hang });
  await app.see("Couldn't check");
  await app.inspect("heat-failed");
  await app.context.unrouteAll();
  await app.press("Check again");
  await app.see("34 °C");
});

test("the rows do not wait for a location that hangs", async (t) => {
  const hang = ({ page }) => page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  const app = await openInPhoenix(t, { settings: ON, before: hang });
  await rowOf(app, "Lash Lift Mascara").waitFor();
  await app.press("Menu", "Storage");
  await app.see(/^Your location wasn't found/);
  assert.equal(app.requests.length, 0);
});

test("the check is offered for the first product stored in a bathroom, and not again", async (t) => {
  const app = await openApp(t);
  await addProduct(app, { Name: "Cream", "Storage location": "Shower caddy" });
  await app.see("Watch for heat in Shower caddy?");
  await app.inspect("heat-offer");
  await app.press("Not now", "Back");
  await addProduct(app, { Name: "Balm", "Storage location": "Car" });
  await app.press("Back");
  await rowOf(app, "Balm").waitFor();
  assert.equal(await app.text(/^Watch for heat/).count(), 0);
});

test("the hint and Storage hold at double text size", async (t) => {
  const app = await openInPhoenix(t, { settings: ON, args: ["--blink-settings=defaultFontSize=32"] });
  await app.button(HINT).waitFor();
  await app.inspect("heat-large-collection");
  await app.press(HINT);
  await app.see("Too warm");
  await app.inspect("heat-large-storage");
  await app.press(/^Car/);
  await app.see("Kind of place");
  await app.inspect("heat-large-place");
});

test("a place is renamed, corrected and merged, and stays so after a restart", async (t) => {
  const app = await openInPhoenix(t, { path: "/storage", settings: ON });
  await app.press(/^Work bag/, "Rename");
  await app.field("Place name").fill("Blue Toyota");
  await app.press("Save");
  await app.role("heading", "Blue Toyota").waitFor();
  await app.page.reload();
  await app.role("radio", "Car").click();
  await app.page.getByRole("radio", { name: "Car", checked: true }).waitFor();
  await app.inspect("heat-place");

  await app.restart("/storage");
  await app.press(/^Blue Toyota.*Too warm/, "Merge", /^Vanity drawer/);
  await app.see("Merged into Vanity drawer");
  await app.press("Back");
  await app.gone("Blue Toyota");
});
