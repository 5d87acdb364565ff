import fc from "fast-check";
import { cabinEstimateC, heatLevel, isCheckDue, sensitiveFirst, usableReading } from "./heat.js";
import { degreesShown, parseTemperature, TEMPERATURE_UNITS } from "./temperature.js";
import { coarsen, readingFrom } from "./weather.js";

const HOUR_MS = 3_600_000;
const NOW = Date.parse("2025-08-16T12:00:00Z");

test.each([
  [{ tempC: 30 }, "hot"],
  [{ tempC: 29.9 }, null],
  [{ tempC: 22, high: { tempC: 30 } }, "wasHot"],
  [{ tempC: 22, high: { tempC: 29.9 } }, null],
  [null, null],
])("the level of %j is %s", (reading, level) => expect(heatLevel(reading)).toBe(level));

test("a reading counts for three hours, and its high for a day", () => {
  const reading = { tempC: 25, observedAt: NOW, high: { tempC: 35, at: NOW - 23 * HOUR_MS } };
  expect(usableReading(reading, NOW + HOUR_MS).high).not.toBeNull();
  expect(usableReading(reading, NOW + 3 * HOUR_MS)).toEqual({ ...reading, high: null });
  expect(usableReading(reading, NOW + 3 * HOUR_MS + 1)).toBeNull();
});

test("a check is due after 30 minutes, or once the clock is set back", () => {
  expect([-1, 0, 29, 30].map((minutes) => isCheckDue(NOW, NOW + minutes * 60_000))).toEqual([true, false, false, true]);
});

test("the cabin estimate starts at 22 °C", () => {
  expect([21.9, 22, 34].map(cabinEstimateC)).toEqual([null, 44, 56]);
});

test("sunscreen and fragrance come first", () => {
  const products = [
    { name: "B", category: "makeup" },
    { name: "Y", category: "fragrance" },
    { name: "a", category: "skincare" },
    { name: "Z", category: "sunscreen" },
  ];
  expect(sensitiveFirst(products).map(({ name }) => name)).toEqual(["Z", "Y", "a", "B"]);
});

test("a position is cut to a tenth of a degree", () => {
  expect(coarsen({ lat: 33.44838, lon: -112.07404 })).toEqual({ lat: 33.4, lon: -112.1 });
  expect(coarsen({ lat: -0.01, lon: 179.99 })).toEqual({ lat: 0, lon: 180 });
});

test("an answer needs only tempC, and bad extras are dropped", () => {
  const bare = { tempC: 31, observedAt: NOW, distanceKm: null, high: null };
  expect(readingFrom({ tempC: 31 }, NOW)).toEqual(bare);
  expect(readingFrom({ tempC: 31, distanceKm: "far", recentHighC: 40, recentHighAt: "noon" }, NOW)).toEqual(bare);
});

test.each([null, "<html>", {}, { tempC: "31" }, { tempC: null }, { tempC: 999 }, { tempC: 31, observedAt: "soon" }])(
  "%j is no reading",
  (answer) => expect(readingFrom(answer, NOW)).toBeNull()
);

test.each([
  [37.8, "celsius", 38],
  [37.8, "fahrenheit", 100],
  [29.9, "celsius", 29.9],
  [29.9, "fahrenheit", 85.8],
  [-0.2, "celsius", 0],
])("%d °C is shown in %s as %d", (tempC, unit, shown) => expect(degreesShown(tempC, unit)).toBe(shown));

test("a temperature looks hot exactly when it is", () => {
  fc.assert(
    fc.property(fc.integer({ min: 2800, max: 3200 }), fc.constantFrom(...TEMPERATURE_UNITS), (hundredths, unit) => {
      expect(degreesShown(hundredths / 100, unit) >= degreesShown(30, unit)).toBe(hundredths >= 3000);
    })
  );
});

test.each([
  ["86", "fahrenheit", 30],
  [" 30,5 ", "celsius", 30.5],
  ["−5", "celsius", -5],
  ["95 °F", "celsius", 35],
  ["35c", "fahrenheit", 35],
  ["95", "celsius", null],
  ["", "celsius", null],
  ["3.0.1", "celsius", null],
  ["hot", "celsius", null],
])("typed %j in %s is %s", (text, unit, tempC) => expect(parseTemperature(text, unit)).toBe(tempC));
