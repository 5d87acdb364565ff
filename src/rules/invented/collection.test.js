import { PRODUCT_TYPES } from "../../data/categories";
import { addDays, dayOf } from "../../utils/days";
import { entryProblems } from "../product";
import { recordProblems } from "../recordTypes";
import { inventCollection } from "./collection";
import { drawPackshot } from "./packshot";

const now = +new Date(2026, 2, 31, 0, 30);
const today = dayOf(now);
const usual = { seed: 7, now, products: 400, uses: 11_000, favouriteUses: 2000 };

test("an invented collection has the asked size and obeys every rule", () => {
  const collection = inventCollection(usual);
  const { product, useLog } = collection;
  expect([product.length, useLog.length]).toEqual([400, 11_000]);
  expect(useLog.filter(({ productId }) => productId === product[0].id)).toHaveLength(2000);
  const problems = Object.entries(collection).flatMap(([type, records]) =>
    records.flatMap((record) => recordProblems(type, record) ?? [])
  );
  expect(problems).toEqual([]);
  expect(product.flatMap((each) => Object.keys(entryProblems(each, today)))).toEqual([]);
  const openedAt = Object.fromEntries(product.map((each) => [each.id, each.openedAt]));
  expect(useLog.filter(({ day, productId }) => day >= today || day < openedAt[productId])).toEqual([]);
});

test("the seed alone decides the collection", () => {
  const small = { now, products: 40, uses: 2000 };
  expect(inventCollection({ ...small, seed: 1 })).toEqual(inventCollection({ ...small, seed: 1 }));
  expect(inventCollection({ ...small, seed: 2 })).not.toEqual(inventCollection({ ...small, seed: 1 }));
});

test("the showcase used ten products yesterday", () => {
  expect(inventCollection({ now }).useLog.filter(({ day }) => day === addDays(today, -1))).toHaveLength(10);
});

test("every type can be drawn", () => {
  for (const [type, { category }] of Object.entries(PRODUCT_TYPES)) {
    expect(Buffer.from(drawPackshot({ type, category }, 32)).toString("latin1", 1, 4)).toBe("PNG");
  }
});
