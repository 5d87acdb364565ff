import assert from "node:assert/strict";
import { join } from "node:path";
import { after, before, test } from "node:test";
import { WEB_DIR } from "../../e2e/harness.js";
import { openSeeded } from "../../e2e/seed.js";
import { webSite } from "../../server/site.js";
import { startTestServer } from "../server.js";

const NOW = Date.parse("2025-08-16T01:30:00Z");

let server, report;
before(async () => {
  server = await startTestServer({ site: webSite(WEB_DIR), clock: { now: () => NOW } });
  report = await server.loadFile("weather", join(process.env.SAMPLES, "feeds/metars.csv"));
});
after(() => server.close());

test("every airport report is loaded, or skipped for a missing value", () => {
  assert.equal(report.loaded + report.skipped.length, 4834);
  assert.deepEqual(new Set(report.skipped.map(({ reason }) => reason)), new Set(["no position", "no temperature"]));
});

const CITIES = [
  { city: "Phoenix", latitude: 33.4, longitude: -112, tempC: 37.8, hint: "38 °C" },
  { city: "Tokyo", latitude: 35.5, longitude: 139.8, tempC: 30, hint: "30 °C" },
  { city: "Seattle", latitude: 47.4, longitude: -122.3, tempC: 19.4, hint: null },
];

for (const { city, latitude, longitude, tempC, hint } of CITIES) {
  test(`${city} reads ${tempC} °C and gets ${hint ? "a hint for the car alone" : "no hint"}`, async (t) => {
    assert.equal((await server.app.inject(`/weather?lat=${latitude}&lon=${longitude}`)).json().tempC, tempC);
    const app = await openSeeded(t, {
      server,
      now: NOW,
      path: "/storage",
      settings: { heatCheck: true, temperatureUnit: "celsius" },
      geolocation: { latitude, longitude },
      permissions: ["geolocation"],
      prepare: (world, { product }) =>
        world.put(
          "product",
          product.map(({ id }, index) => ({ id, storage: index === 0 ? "Car" : "Skincare drawer" }))
        ),
    });
    await app.see(`${Math.round(tempC)} °C`);
    await app.press("Back");
    await app.button("Add product").waitFor();
    if (hint) await app.button(`Heat hint: ${hint} nearby, 1 opened product in Car`).waitFor();
    else assert.equal(await app.button(/^Heat hint/).count(), 0);
  });
}
