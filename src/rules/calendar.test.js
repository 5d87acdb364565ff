import fc from "fast-check";
import { weekdayOf } from "../utils/days";
import { lastDayOf, monthsEndingOn, shiftMonth, weekHolding, weeksOf } from "./calendar";

test("the week strip ends today, or whole weeks before it", () => {
  const ends = (day) => [0, 6].map((index) => weekHolding(day, "2026-03-30")[index]);
  expect(ends("2026-03-24")).toEqual(["2026-03-24", "2026-03-30"]);
  expect(ends("2026-03-23")).toEqual(["2026-03-17", "2026-03-23"]);
});

test("months run across the new year", () => {
  expect(monthsEndingOn("2024-02", 3)).toEqual(["2023-12", "2024-01", "2024-02"]);
  expect(lastDayOf("2024-02")).toBe("2024-02-29");
});

test("a month's weeks hold each of its days once, and no week without one", () => {
  fc.assert(
    fc.property(fc.nat(400), fc.nat(6), (shift, firstWeekday) => {
      const month = shiftMonth("2010-01", shift);
      const weeks = weeksOf(month, firstWeekday);
      const own = weeks.flat().filter((day) => day.startsWith(month));
      expect(own.map((day) => Number(day.slice(8)))).toEqual(
        Array.from({ length: lastDayOf(month).slice(8) }, (_, index) => index + 1)
      );
      for (const week of weeks) {
        expect([week.length, weekdayOf(week[0]), week.some((day) => own.includes(day))]).toEqual([
          7,
          firstWeekday,
          true,
        ]);
      }
    })
  );
});
