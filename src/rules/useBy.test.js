import fc from "fast-check";
import { addDays, daysBetween } from "../utils/days";
import { earlierPaoEnd, freshnessOf, reviewDayOf } from "./useBy";

const opened = (openedAt, paoMonths, more) => ({ status: "opened", openedAt, paoMonths, useByOverride: null, ...more });

test.each([
  ["2024-01-31", 1, "2024-02-29"],
  ["2023-08-31", 6, "2024-02-29"],
  ["2024-02-29", 12, "2025-02-28"],
  ["2025-12-15", 60, "2030-12-15"],
])("opened %s with a PAO of %i is used by %s", (day, months, useBy) => {
  expect(reviewDayOf(opened(day, months))).toBe(useBy);
});

test.each([
  ["2025-11-15", "fresh", 31],
  ["2025-11-14", "soon", 30],
  ["2025-10-16", "soon", 1],
  ["2025-10-15", "due", 0],
  ["2025-10-01", "due", -14],
])("on 15 October a use-by of %s is %s", (useByOverride, state, daysLeft) => {
  expect(freshnessOf(opened(null, null, { useByOverride }), "2025-10-15")).toEqual({ state, daysLeft });
});

test("with no date a product is not opened or has no estimate", () => {
  expect(freshnessOf(opened(null, 12, { status: "unopened" }), "2025-10-15").state).toBe("unopened");
  expect(freshnessOf(opened("2025-01-01", null), "2025-10-15").state).toBe("unknown");
});

test("the user's own date wins, and does not hide an earlier end of the PAO", () => {
  const later = opened("2025-01-01", 6, { useByOverride: "2026-01-01" });
  expect([reviewDayOf(later), earlierPaoEnd(later)]).toEqual(["2026-01-01", "2025-07-01"]);
  expect(earlierPaoEnd(opened("2025-01-01", 6, { useByOverride: "2025-03-01" }))).toBeNull();
});

test("a use-by date keeps its day of the month unless that month is too short", () => {
  fc.assert(
    fc.property(fc.nat(4000), fc.integer({ min: 1, max: 60 }), (offset, months) => {
      const start = addDays("2020-01-01", offset);
      const end = reviewDayOf(opened(start, months));
      const monthNumber = (day) => day.slice(0, 4) * 12 + Number(day.slice(5, 7));
      expect(monthNumber(end) - monthNumber(start)).toBe(months);
      expect(end.slice(8) === start.slice(8) || addDays(end, 1).endsWith("-01")).toBe(true);
      expect(Number.isInteger(daysBetween(start, end))).toBe(true);
    })
  );
});
