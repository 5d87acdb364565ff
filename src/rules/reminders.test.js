import fc from "fast-check";
import { addDays, dateAt } from "../utils/days";
import { agendaOf, isDue, planNotifications, reminderChanges, reminderChoiceProblem } from "./reminders";

const NOW = +dateAt("2026-06-15", 10);

const entryFor = (reminder, product) =>
  agendaOf([{ productId: "p", targetType: "productReview", active: true, ...reminder }], {
    p: { status: "opened", createdAt: +dateAt("2026-05-01", 23), ...product },
  })[0];

const dueOn = (days) => days.map((dueDay) => ({ dueDay }));

describe("the day a reminder is due", () => {
  test.each([
    ["the opened date", { intervalDays: 30 }, { openedAt: "2026-06-01" }, "2026-07-01"],
    ["the day it was added", { intervalDays: 30 }, {}, "2026-05-31"],
    ["the last review", { intervalDays: 14, lastDoneAt: NOW }, { openedAt: "2026-06-01" }, "2026-06-29"],
    ["an opening after the review", { intervalDays: 14, lastDoneAt: NOW }, { openedAt: "2026-06-20" }, "2026-07-04"],
    ["the use-by date", { daysBeforeUseBy: 7 }, { openedAt: "2023-08-31", paoMonths: 6 }, "2024-02-22"],
    ["the user's own use-by date", { daysBeforeUseBy: 1 }, { useByOverride: "2027-01-01" }, "2026-12-31"],
    ["a snooze", { intervalDays: 30, snoozedUntil: "2026-06-18" }, {}, "2026-06-18"],
  ])("counts from %s", (_, reminder, product, dueDay) => expect(entryFor(reminder, product).dueDay).toBe(dueDay));

  test("waits for a use-by date without being due", () => {
    const entry = entryFor({ daysBeforeUseBy: 7, snoozedUntil: "2026-01-01" }, {});
    expect([entry.dueDay, isDue(entry, "2030-01-01")]).toEqual([null, false]);
  });

  test.each([[{ status: "archived" }], [{ deletedAt: 1 }]])("does not exist for a product with %j", (product) =>
    expect(entryFor({ intervalDays: 30 }, product)).toBeUndefined()
  );
});

test("a snooze is three days from today when overdue, and from the due day when not", () => {
  expect(reminderChanges.snooze({ dueDay: "2026-01-01" }, NOW)).toEqual({ snoozedUntil: "2026-06-18" });
  expect(reminderChanges.snooze({ dueDay: "2026-06-30" }, NOW)).toEqual({ snoozedUntil: "2026-07-03" });
});

test.each(["", "0", "366", "1.5", "-3", "1e2", "abc"])("%j is refused as a number of days", (days) =>
  expect(reminderChoiceProblem({ kind: "review", days })).toEqual({
    key: "problems.wholeNumber",
    values: { min: 1, max: 365 },
  })
);

test.each(["1", " 14 ", "365"])("%j is accepted as a number of days", (days) =>
  expect(reminderChoiceProblem({ kind: "review", days })).toBeNull()
);

describe("notifications", () => {
  const agenda = dueOn(["2026-01-01", "2026-06-15", "2026-06-20", "2026-06-20", null]);

  test("what is overdue counts at the next 09:00", () => {
    expect(planNotifications(agenda, +dateAt("2026-06-15", 8))).toEqual([
      { day: "2026-06-15", date: new Date(2026, 5, 15, 9), count: 2 },
      { day: "2026-06-20", date: new Date(2026, 5, 20, 9), count: 4 },
    ]);
    expect(planNotifications(agenda, +dateAt("2026-06-15", 9))[0]).toMatchObject({ day: "2026-06-16", count: 2 });
  });

  test("are at most 60, one a day, in the future, and skip no sooner day", () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -50, max: 400 }), { maxLength: 200, size: "max" }), (offsets) => {
        const entries = dueOn(offsets.map((offset) => addDays("2026-06-15", offset)));
        const soonest = [...new Set(offsets.map((offset) => Math.max(1, offset)))].sort((a, b) => a - b).slice(0, 60);
        const plan = planNotifications(entries, NOW);
        expect(plan.map(({ day }) => day)).toEqual(soonest.map((offset) => addDays("2026-06-15", offset)));
        expect(plan.every(({ date }) => date > NOW && date.getHours() === 9)).toBe(true);
        expect(plan.map(({ count }) => count)).toEqual(
          plan.map(({ day }) => entries.filter((entry) => isDue(entry, day)).length)
        );
      })
    );
  });
});
