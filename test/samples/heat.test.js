import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import { checkHeat, turnOnHeatCheck } from "../../src/store/heatActions.js";
import { selectWeather } from "../../src/store/slices/heat.slice.js";
import { startTestServer } from "../server.js";
import { createClock, createWorld } from "../world.js";

test("real airport reports give the hint in Phoenix and Tokyo, and not in Seattle", async (t) => {
  const clock = createClock("2025-08-16T01:30:00Z");
  const server = await startTestServer({ clock });
  t.after(server.close);
  const { loaded, skipped } = await server.loadFile("weather", join(process.env.SAMPLES, "feeds/metars.csv"));
  assert.equal(loaded + skipped.length, 4834);
  assert.deepEqual(new Set(skipped.map(({ reason }) => reason)), new Set(["no position", "no temperature"]));

  const world = await createWorld({ clock, serverUrl: server.url });
  await world.addProducts([{ storage: "Car", openedAt: "2025-08-01" }]);
  await world.dispatch(turnOnHeatCheck());
  const weatherAt = async (lat, lon) => {
    world.device.location.position = { lat, lon };
    await world.dispatch(checkHeat());
    const { reading, level } = world.select(selectWeather, clock.now());
    return [reading?.tempC, level];
  };
  assert.deepEqual(await weatherAt(33.4, -112), [37.8, "hot"]);
  assert.deepEqual(await weatherAt(35.5, 139.8), [30, "hot"]);
  assert.deepEqual(await weatherAt(47.4, -122.3), [19.4, null]);
  assert.deepEqual(await weatherAt(-40, -130), [undefined, null]);
});
