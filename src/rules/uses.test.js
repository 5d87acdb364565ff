import fc from "fast-check";
import { addDays } from "../utils/days";
import { costCurve, goalProgress, goalTarget, parseGoal, reachesGoal, topUp, usesPerWeek } from "./uses";

test("a target cost is reached with the first use that brings the cost down to it", () => {
  expect(goalProgress({ priceMinor: 2700, goalCostMinor: 50 }, 36)).toEqual({ target: 54, left: 18, share: 36 / 54 });
  expect(goalTarget({ priceMinor: 1000, goalCostMinor: 300 })).toBe(4);
  expect(goalTarget({ priceMinor: 0, goalCostMinor: 300 })).toBe(1);
  expect(goalTarget({ priceMinor: null, goalCostMinor: 300 })).toBeNull();
});

test("a goal is reached once", () => {
  expect([8, 9, 10].map((before) => reachesGoal({ goalUses: 10 }, before, before + 1))).toEqual([false, true, false]);
  expect(reachesGoal({}, 0, 1)).toBe(false);
});

test("topping up adds only what is missing", () => {
  expect(topUp({ a: 2, b: 1, c: 3 }, { a: 1, b: 4, d: 1 })).toEqual(["a", "c", "c", "c"]);
});

test("uses a week follow the last four weeks", () => {
  const daily = (count) => Array.from({ length: count }, (_, index) => [addDays("2026-01-01", index), 1]);
  expect(usesPerWeek(daily(90), "2026-03-31")).toBe(7);
  expect(usesPerWeek(daily(14), "2026-01-14")).toBe(7);
  expect(usesPerWeek([["2026-01-01", 2]], "2026-01-01")).toBe(2);
  expect(usesPerWeek(daily(14), "2026-06-01")).toBe(0);
});

test("the cost curve falls from corner to corner", () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 2, maxLength: 200 }), (counts) => {
      const points = costCurve(counts.map((count, index) => [addDays("2026-01-01", index * 3), count]));
      expect([points[0], points.at(-1)]).toEqual([
        { x: 0, y: 1 },
        { x: 1, y: 0 },
      ]);
      expect(points.every(({ x, y }, index) => !index || (x > points[index - 1].x && y < points[index - 1].y))).toBe(
        true
      );
    })
  );
  expect(costCurve([["2026-01-01", 1]])).toEqual([]);
});

test.each([
  ["uses", " 54 ", { fields: { goalUses: 54, goalCostMinor: null } }],
  ["cost", "0,50", { fields: { goalUses: null, goalCostMinor: 50 } }],
  ["uses", "", { problem: { key: "problems.required" } }],
  ["uses", "0", { problem: { key: "problems.wholeNumber" } }],
  ["uses", "1e3", { problem: { key: "problems.wholeNumber" } }],
  ["cost", "abc", { problem: { key: "problems.price" } }],
  ["cost", "0", { problem: { key: "uses.goal.costOutOfRange" } }],
  ["cost", "27", { problem: { key: "uses.goal.costOutOfRange" } }],
])("a goal of %s typed as %j", (kind, text, outcome) => {
  expect(parseGoal(kind, text, { priceMinor: 2700, currency: "USD" })).toMatchObject(outcome);
});
