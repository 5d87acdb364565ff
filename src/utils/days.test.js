import { execFileSync } from "node:child_process";
import { isDay } from "./days";

// A process reads its time zone once, so each zone gets its own.
const inZone = (TZ, expression) => {
  const script = `import * as days from "./src/utils/days.js"; import { createFormat } from "./src/rules/format.js";
    console.log(JSON.stringify(${expression}))`;
  return JSON.parse(
    execFileSync(process.execPath, ["--input-type=module", "-e", script], { env: { ...process.env, TZ } })
  );
};

test("1 March stays 1 March in Los Angeles, through a picker and on screen", () => {
  const expression = `[days.dayOf(days.dateAt("2025-03-01")), createFormat("en-US").day("2025-03-01")]`;
  expect(inZone("America/Los_Angeles", expression)).toEqual(["2025-03-01", "Mar 1, 2025"]);
});

test("a clock change in New York does not add a day", () => {
  expect(inZone("America/New_York", `days.daysBetween("2025-10-15", "2025-11-14")`)).toBe(30);
});

test("in Berlin, just after the short day, yesterday is 30 March and that day had 23 hours", () => {
  const expression = `[days.addDays(days.dayOf(new Date(2025, 2, 31, 0, 30)), -1), days.msUntilTomorrow(+new Date(2025, 2, 30)) / 3.6e6]`;
  expect(inZone("Europe/Berlin", expression)).toEqual(["2025-03-30", 23]);
});

test.each([
  ["2024-02-29", true],
  ["2025-02-29", false],
  ["2025-13-01", false],
  ["0002-01-01", false],
  ["2025-1-1", false],
  [null, false],
])("%s is a day: %s", (text, expected) => expect(isDay(text)).toBe(expected));
