import { groupForDay, sharedNames } from "./dayList";

const product = (id, fields) => ({ id, name: id, status: "opened", openedAt: "2026-01-01", ...fields });

const namesIn = (reading, pickIds) => {
  const groups = groupForDay(
    { day: "2026-06-15", counts: {}, habit: {}, lastCounts: {}, summaries: {}, ...reading },
    pickIds
  );
  return Object.fromEntries(Object.entries(groups).map(([group, products]) => [group, products.map(({ id }) => id)]));
};

test("a day lists what was used, the picks, habit, the neglected and then the rest", () => {
  const products = [
    product("sealed", { status: "unopened", openedAt: null }),
    product("new", { openedAt: "2026-06-10" }),
    product("forgotten"),
    product("untouched"),
    product("sometimes"),
    product("daily"),
    product("pick"),
    product("emptied today", { status: "archived" }),
    product("emptied before", { status: "archived" }),
  ];
  const reading = {
    products,
    counts: { "emptied today": 1 },
    habit: { daily: 40, sometimes: 2, "emptied before": 50 },
    summaries: { forgotten: { lastDay: "2026-05-16" } },
  };
  expect(namesIn(reading, ["pick"])).toEqual({
    usual: ["emptied today", "pick", "daily", "sometimes"],
    neglected: ["untouched", "forgotten"],
    rest: ["new", "sealed"],
  });
});

test("a long habit is cut short, but never what the last day used", () => {
  const products = Array.from({ length: 30 }, (_, index) => product(`p${index}`, { openedAt: "2026-06-01" }));
  const habit = Object.fromEntries(products.map(({ id }, index) => [id, 30 - index]));
  const { usual, rest } = namesIn({ products, habit, lastCounts: { p29: 1 } });
  expect([usual.length, usual.at(-1), rest.length]).toEqual([16, "p29", 14]);
});

test("a name is shared only by products that differ", () => {
  const products = [
    { name: "Balm", shade: "Red" },
    { name: "Balm", shade: "Pink" },
    { name: "Cream" },
    { name: "Cream" },
  ];
  expect([...sharedNames(products)]).toEqual(["Balm"]);
});
