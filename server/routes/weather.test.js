import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { startTestServer } from "../../test/server.js";

const NOW = Date.parse("2025-08-16T12:00:00Z");
const HOUR_MS = 3_600_000;
const ago = (hours) => new Date(NOW - hours * HOUR_MS).toISOString();

const serve = async (t, rows, clock = { now: () => NOW }) => {
  const server = await startTestServer({ clock });
  t.after(server.close);
  if (rows) await server.load("weather", ["lat,lon,tempC,observedAt", ...rows.map((row) => row.join())].join("\n"));
  return (lat, lon) => server.app.inject(`/weather?lat=${lat}&lon=${lon}`);
};

test("answers from the nearest station, with that station's high of the last day", async (t) => {
  const ask = await serve(t, [
    [33.5, -112, 27.5, ago(0.5)],
    [33.5, -112, 41, ago(20)],
    [33.5, -112, 41, ago(19)],
    [33.5, -112, 35, ago(10)],
    [33.7, -112, 45, ago(0.1)],
  ]);
  assert.deepEqual((await ask(33.4, -112)).json(), {
    tempC: 27.5,
    observedAt: ago(0.5),
    distanceKm: 11.1,
    recentHighC: 41,
    recentHighAt: ago(19),
  });
});

test("a reading counts for three hours and a high for 24", async (t) => {
  let now = NOW;
  const rows = [
    [10, 10, 40, ago(22)],
    [10, 10, 20, ago(0)],
  ];
  const ask = await serve(t, rows, { now: () => now });
  now = NOW + 2 * HOUR_MS;
  assert.equal((await ask(10, 10)).json().recentHighC, 40);
  now = NOW + 3 * HOUR_MS;
  assert.equal((await ask(10, 10)).json().recentHighC, 20);
  now += 1;
  assert.equal((await ask(10, 10)).statusCode, 404);
});

test("passes over a nearer station that has gone quiet", async (t) => {
  const ask = await serve(t, [
    [10, 10, 40, ago(4)],
    [10.3, 10, 20, ago(1)],
  ]);
  assert.equal((await ask(10, 10)).json().tempC, 20);
});

test("reaches 75 km and no further", async (t) => {
  const ask = await serve(t, [[0, 0, 31, ago(1)]]);
  assert.equal((await ask(0.674, 0)).json().distanceKm, 74.9);
  assert.equal((await ask(0.675, 0)).statusCode, 404);
});

test("looks across the date line and the poles", async (t) => {
  const ask = await serve(t, [
    [-16.7, -179.9, 31, ago(1)],
    [-16.7, 179.4, 25, ago(1)],
    [-89.8, 0, -60, ago(1)],
  ]);
  for (const lon of [179.9, 180, -180]) assert.equal((await ask(-16.7, lon)).json().tempC, 31);
  assert.equal((await ask(-89.8, 180)).json().tempC, -60);
});

test("agrees with measuring the distance to every station", async (t) => {
  const radians = (degrees) => (degrees * Math.PI) / 180;
  const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;
  const between = ([lat1, lon1], [lat2, lon2]) => {
    const across = Math.cos(radians(lat1)) * Math.cos(radians(lat2)) * haversine(lon2 - lon1);
    return 2 * 6371 * Math.asin(Math.sqrt(haversine(lat2 - lat1) + across));
  };
  const within = (degrees) => fc.integer({ min: -degrees * 100, max: degrees * 100 }).map((value) => value / 100);
  const stations = fc.sample(fc.tuple(within(90), within(180)), { numRuns: 3000, seed: 1 });
  const offsets = fc.sample(fc.tuple(within(1), within(1)), { numRuns: 400, seed: 2 });
  const ask = await serve(
    t,
    stations.map((position) => [...position, 20, ago(1)])
  );

  const statuses = new Set();
  for (const [index, [north, east]] of offsets.entries()) {
    const [lat, lon] = stations[index];
    const position = [Math.max(-90, Math.min(90, lat + north)), ((lon + east + 540) % 360) - 180];
    const nearest = Math.min(...stations.map((station) => between(position, station)));
    const answer = await ask(...position.map((degrees) => degrees.toFixed(2)));
    statuses.add(answer.statusCode);
    assert.equal(answer.statusCode, nearest <= 75 ? 200 : 404, `${position}`);
    if (nearest <= 75) assert.ok(Math.abs(answer.json().distanceKm - nearest) < 0.06, `${position}`);
  }
  assert.equal(statuses.size, 2);
});

test("is 404 with nothing loaded, and 400 for bad coordinates", async (t) => {
  const ask = await serve(t);
  assert.equal((await ask(0, 0)).statusCode, 404);
  for (const position of [[91, 0], [0, -180.1], ["", 0], ["abc", 0], ["0x10", 0], ["NaN", 0], ["1&lat=2", 0], [1]]) {
    const answer = await ask(...position);
    assert.equal(answer.statusCode, 400, `${position}`);
    assert.match(answer.json().message, /lat from -90 to 90/);
  }
});
