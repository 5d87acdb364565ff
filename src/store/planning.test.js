import { createWorld } from "../../test/world";
import { localPicture } from "../device/images.local";
import { PLAN_NEEDED } from "../rules/plan";
import { MAX_STEPS } from "../rules/routines";
import { archiveProducts, deleteProducts, purgeProducts, unarchiveProducts } from "./productActions";
import { rateProduct, saveRepurchaseNote } from "./ratingActions";
import { selectCategoryCounts, selectSpending } from "./slices/insights.slice";
import * as kits from "./slices/kits.slice";
import { selectCover } from "./slices/photos.slice";
import { purchase, verifyEntitlement } from "./slices/plan.slice";
import { selectAll } from "./slices/records.slice";
import { selectRotationPicks, setRotationPicks } from "./slices/rotation.slice";
import { addSteps, completeRoutine, exchangeSteps, removeStep, selectSteps } from "./slices/routines.slice";
import { selectUseCount } from "./slices/uses.slice";
import { removeWish, saveWish, selectWishes } from "./slices/wishlist.slice";

const MONDAY = "2026-06-15";
const names = (records) => records.map(({ name }) => name).join("");

let world, ids, kit;

const steps = () => names(world.select(selectSteps, "am"));
const picks = (day = MONDAY) => names(world.select(selectRotationPicks, day));
const shownKit = () => world.select(kits.selectKit, kit.id);
const packing = () => names(shownKit().entries.map(({ product }) => product));
const useCounts = () => ids.map((id) => world.select(selectUseCount, id));

beforeEach(async () => {
  world = await createWorld();
  await world.dispatch(purchase("monthly"));
  const fields = ["A", "B", "C"].map((name) => ({ name, openedAt: "2026-01-01", priceMinor: 100 }));
  ids = (await world.addProducts(fields)).map(({ id }) => id);
  kit = await world.dispatch(kits.createKit(" Lisbon "));
  for (const add of [addSteps("am", ids), setRotationPicks(1, ids), kits.addToKit(kit.id, ids)])
    await world.dispatch(add);
});

test("archiving or deleting leaves no broken step, slot or item, and restoring brings it back in place", async () => {
  await world.dispatch(archiveProducts([ids[0]], "finished"));
  await world.dispatch(deleteProducts([ids[1]]));
  expect([steps(), picks(), packing()]).toEqual(["C", "C", "C"]);
  await world.dispatch(purgeProducts([ids[1]]));
  await world.dispatch(unarchiveProducts([ids[0]]));
  await world.relaunch();
  expect([steps(), picks(), packing()]).toEqual(["AC", "AC", "AC"]);
});

test("a lapse refuses every change, and everything is there again after an upgrade", async () => {
  world.clock.set("2026-08-03T12:00:00");
  await world.dispatch(verifyEntitlement());
  const changes = [
    addSteps("pm", ids),
    completeRoutine("am", MONDAY),
    setRotationPicks(2, ids),
    kits.deleteKit(kit.id),
    saveWish({ name: "Blush", priority: 1 }),
    rateProduct(ids[0], 5),
    saveRepurchaseNote(ids[0], "Yes"),
  ];
  for (const change of changes) await expect(world.dispatch(change)).rejects.toMatchObject({ key: PLAN_NEEDED });
  expect(picks()).toBe("");
  await world.dispatch(purchase("yearly"));
  expect([steps(), picks(), packing()]).toEqual(["ABC", "ABC", "ABC"]);
});

describe("routines", () => {
  test("log one use for each slot, product and day, and again after Undo", async () => {
    const [{ undo }] = await Promise.all([1, 2].map(() => world.dispatch(completeRoutine("am", MONDAY))));
    expect(useCounts()).toEqual([1, 1, 1]);
    await world.dispatch(undo);
    expect(useCounts()).toEqual([0, 0, 0]);

    await world.dispatch(addSteps("pm", [ids[0]]));
    await world.dispatch(archiveProducts([ids[2]], "finished"));
    await world.dispatch(completeRoutine("am", MONDAY));
    await world.dispatch(completeRoutine("pm", MONDAY));
    await world.dispatch(completeRoutine("am", "2026-06-14"));
    expect(useCounts()).toEqual([3, 2, 0]);
  });

  test("move a step past a hidden one, and put a removed step back where it was", async () => {
    await world.dispatch(archiveProducts([ids[1]], "finished"));
    await world.dispatch(exchangeSteps("am", ids[2], ids[0]));
    await world.dispatch(unarchiveProducts([ids[1]]));
    const { undo } = await world.dispatch(removeStep("am", ids[1]));
    expect(steps()).toBe("CA");
    await world.dispatch(undo);
    expect(steps()).toBe("CBA");
  });

  test("name their limit and change nothing past it", async () => {
    const more = await world.addProducts(Array(MAX_STEPS).fill({}));
    const adding = world.dispatch(
      addSteps(
        "am",
        more.map(({ id }) => id)
      )
    );
    await expect(adding).rejects.toMatchObject({ values: { max: MAX_STEPS } });
    expect(steps()).toBe("ABC");
  });
});

test("the rotation gives a weekday's opened products once each", async () => {
  const [unopened] = await world.addProducts([{ name: "D" }]);
  await world.dispatch(archiveProducts([ids[2]], "finished"));
  await world.dispatch(setRotationPicks(1, [ids[0], unopened.id]));
  await world.dispatch(unarchiveProducts([ids[2]]));
  expect([picks(), picks("2026-06-16")]).toEqual(["AC", ""]);
  await world.dispatch(setRotationPicks(1, ids));
  expect(picks("2026-06-22")).toBe("ABC");
});

describe("kits", () => {
  const firstItem = () => shownKit().entries[0].item;

  test("count what is packed, through adding again, unpacking and Undo", async () => {
    await world.dispatch(kits.togglePacked(firstItem().id));
    await world.dispatch(kits.addToKit(kit.id, ids));
    expect(shownKit()).toMatchObject({ name: "Lisbon", packedCount: 1 });
    const { undo } = await world.dispatch(kits.unpackKit(kit.id));
    expect(shownKit().packedCount).toBe(0);
    await world.dispatch(undo);
    expect(shownKit().packedCount).toBe(1);
  });

  test("keep an item's photo when its replacement is unreadable, and erase it with the kit", async () => {
    const { id } = firstItem();
    world.device.picker.willPick([localPicture()]);
    await world.dispatch(kits.pickKitPhoto(id, "library"));
    const photo = world.select(selectCover, id);
    world.device.picker.willPick([localPicture({ broken: true })]);
    await expect(world.dispatch(kits.pickKitPhoto(id, "library"))).rejects.toMatchObject({ key: "photos.unreadable" });
    expect(world.select(selectAll.photo)).toMatchObject([{ id: photo.id, ownerType: "kitItem" }]);

    await world.dispatch(kits.deleteKit(kit.id));
    expect([world.select(selectAll.photo), world.select(selectAll.kitItem)]).toEqual([[], []]);
    await expect(world.dispatch(kits.togglePacked(id))).rejects.toMatchObject({ key: "planning.kits.gone" });
  });
});

test("wishes sort by priority, and a removed one comes back whole", async () => {
  await world.dispatch(saveWish({ name: "Low", priority: 3 }));
  const [wish] = await world.dispatch(saveWish({ name: "High", brand: "Lumen", priority: 1, note: "On sale" }));
  const { undo } = await world.dispatch(removeWish(wish));
  expect(names(world.select(selectWishes))).toBe("Low");
  await world.dispatch(undo);
  expect(world.select(selectWishes)).toMatchObject([{ id: wish.id, brand: "Lumen", note: "On sale" }, { name: "Low" }]);
});

test("spending includes archived products and counts do not; neither includes deleted ones", async () => {
  await world.dispatch(archiveProducts([ids[0]], "finished"));
  await world.dispatch(deleteProducts([ids[1]]));
  expect(world.select(selectSpending)).toMatchObject([{ currency: "USD", undated: 200, total: 200 }]);
  expect(world.select(selectCategoryCounts)).toEqual([{ category: "makeup", count: 1 }]);
});
