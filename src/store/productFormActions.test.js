import fc from "fast-check";
import { createWorld } from "../../test/world";
import { localPicture } from "../device/images.local";
import { productFormSchema, readFormValues, toFormValues } from "../rules/productForm";
import { updateProduct } from "./productActions";
import { keepDraft, openForm, saveForm } from "./productFormActions";
import { browse } from "./slices/browse.slice";
import { selectPhotos } from "./slices/photos.slice";
import { selectUseCount } from "./slices/uses.slice";

const submit = async (world, params, typed, meanwhile) => {
  const opening = await world.dispatch(openForm(params));
  await meanwhile?.();
  return world.dispatch(saveForm(opening, { ...opening.initial, ...typed }));
};

const problemsIn = (typed, stored) =>
  productFormSchema
    .validate(
      { ...toFormValues({ name: "Blush", category: "makeup", currency: "USD", status: "opened" }), ...typed },
      { abortEarly: false, context: { today: "2026-06-15", stored } }
    )
    .then(
      () => ({}),
      ({ inner }) => Object.fromEntries(inner.map(({ path, message }) => [path, message.key]))
    );

test.each([
  [{ name: "   " }, { name: "problems.required" }],
  [{ name: "x".repeat(81) }, { name: "problems.tooLong" }],
  [{ name: ` ${"💄".repeat(80)} ` }, {}],
  [{ paoMonths: "0" }, { paoMonths: "problems.wholeNumber" }],
  [{ paoMonths: "1.5" }, { paoMonths: "problems.wholeNumber" }],
  [{ openedAt: "2026-06-16" }, { openedAt: "problems.future" }],
  [{ priceMinor: "-5" }, { priceMinor: "problems.negativePrice" }],
  [{ currency: "XYZ" }, { currency: "problems.currency" }],
  [{ size: "big" }, { size: "problems.number" }],
  [{ notes: "x".repeat(5001) }, { notes: "problems.tooLong" }],
])("form values %j have the problems %j", async (typed, problems) => {
  expect(await problemsIn(typed)).toEqual(problems);
});

test("a day that came from another time zone does not block other edits", async () => {
  expect(await problemsIn({ openedAt: "2026-06-16" }, { openedAt: "2026-06-16" })).toEqual({});
});

test("numbers pass through the form unchanged", () => {
  const numbers = fc.record({
    priceMinor: fc.option(fc.nat()),
    currency: fc.constantFrom("USD", "JPY", "KWD"),
    paoMonths: fc.option(fc.integer({ min: 1, max: 60 })),
    size: fc.option(fc.integer({ min: 1, max: 9_999_999 }).map((thousandths) => thousandths / 1000)),
  });
  fc.assert(
    fc.property(numbers, (product) => void expect(readFormValues(toFormValues(product)).fields).toMatchObject(product))
  );
});

test("a form starts on the browsed category, else the last used, and on the last currency", async () => {
  const world = await createWorld({ locale: { currencyCode: "PLN" } });
  const starts = async () => (await world.dispatch(openForm({}))).initial;
  expect(await starts()).toMatchObject({ category: "makeup", currency: "PLN" });
  await submit(world, {}, { name: "Serum", category: "skincare", currency: "eur" });
  expect(await starts()).toMatchObject({ category: "skincare", currency: "EUR" });
  world.dispatch(browse({ category: "nail" }));
  expect(await starts()).toMatchObject({ category: "nail" });
});

test("an edit keeps what changed elsewhere while the form was open", async () => {
  const world = await createWorld();
  const [{ id, storedAt }] = await world.addProducts([{ storage: "car" }]);
  world.clock.advance(1000);
  const saved = await submit(world, { id }, { storage: "Car" }, () =>
    world.dispatch(updateProduct(id, { notes: "synced" }))
  );
  expect(saved).toMatchObject({ storage: "Car", notes: "synced", storedAt });
});

test("a photo that arrives while the form is open is kept beside the user's new one", async () => {
  const world = await createWorld();
  const [{ id }] = await world.addProducts([{}]);
  const [mine, theirs] = [
    await world.device.images.store(localPicture()),
    await world.device.images.store(localPicture()),
  ];
  await submit(world, { id }, { photos: [mine] }, () => submit(world, { id }, { photos: [theirs] }));
  expect(world.select(selectPhotos, id)).toMatchObject([{ id: mine.id }, { id: theirs.id }]);
});

test("Bought again is a fresh unopened copy with photos of its own", async () => {
  const world = await createWorld();
  const photo = await world.device.images.store(localPicture());
  const first = await submit(
    world,
    {},
    { name: "Balm", shade: "Clear", status: "opened", openedAt: "2026-01-01", photos: [photo] }
  );
  await world.put("useLog", [{ id: "use", productId: first.id, usedAt: 1, day: "2026-06-01", source: "manual" }]);

  const copy = await submit(world, { againOf: first.id }, {});
  expect(copy).toMatchObject({
    name: "Balm",
    shade: "Clear",
    status: "unopened",
    openedAt: null,
    previousId: first.id,
  });
  expect(world.select(selectUseCount, copy.id)).toBe(0);
  const [original, copied] = [first, copy].map(({ id }) => world.select(selectPhotos, id));
  expect(original).toMatchObject([{ id: photo.id }]);
  expect(copied).toEqual([expect.not.objectContaining({ id: photo.id })]);
});

test("a refused save keeps the draft and the wish, and a good one clears both", async () => {
  const world = await createWorld();
  const [{ id }] = await world.addProducts(Array(20).fill({}));
  await world.put("wishItem", [{ id: "wish", name: "Oil", priority: 1 }]);
  const params = { name: "Oil", wishId: "wish" };
  const left = async () => [
    (await world.dispatch(openForm(params))).draft,
    !!world.store.getState().records.wishItem.wish,
  ];
  await world.dispatch(keepDraft((await world.dispatch(openForm(params))).key, { notes: "typed" }));

  await expect(submit(world, params, {})).rejects.toThrow("plan.limitReached");
  expect(await left()).toEqual([{ notes: "typed" }, true]);
  await world.dispatch(updateProduct(id, { status: "archived" }));
  await submit(world, params, {});
  expect(await left()).toEqual([null, false]);
});

test("a saved price is shown with the language's decimal mark, and read back unchanged", () => {
  const values = toFormValues({ priceMinor: 2700, currency: "PLN" }, { decimalMark: "," });
  expect(values.priceMinor).toBe("27,00");
  expect(readFormValues(values).fields.priceMinor).toBe(2700);
});
