import i18next from "i18next";
import { createWorld } from "../../test/world";
import reminders from "../data/locales/en/reminders.json";
import { PLAN_NEEDED } from "../rules/plan";
import { reminderIdOf } from "../rules/reminders";
import { addDays, dayOf } from "../utils/days";
import { breathe } from "../utils/tasks";
import { archiveProducts, deleteProducts, unarchiveProducts } from "./productActions";
import { allowNotifications, markReminderDone, putReminderChoice, snoozeReminder } from "./reminderActions";
import { appResumed, refreshToday } from "./slices/app.slice";
import { purchase, verifyEntitlement } from "./slices/plan.slice";
import { selectAgenda, selectDueCount, selectNotifierProblem, selectReminderChoice } from "./slices/reminders.slice";
import { watchReminders } from "./watchers/reminders";
import { write } from "./write";

const DAY_MS = 86_400_000;
const MONTHLY = { kind: "review", days: "30" };

const choose = (world, product, choice) =>
  world.dispatch(write((tx) => putReminderChoice(tx, world.store.getState(), product, choice)));

const withReminder = async (choice, fields, options) => {
  const world = await createWorld(options);
  const [product] = await world.addProducts([fields]);
  await choose(world, product, choice);
  return { world, product, id: reminderIdOf(product.id) };
};

const dueDays = (world) => world.select(selectAgenda).map(({ dueDay }) => dueDay);

const watch = (world, permission = "granted") => {
  world.device.notifier.setPermission(permission);
  watchReminders(world.store.listen);
  world.dispatch(appResumed({ launch: true }));
};

// The local Notifier answers in microtasks, so one turn of the event loop finishes its work.
const pending = (world) => breathe().then(world.device.notifier.pending);

beforeAll(() => i18next.init({ lng: "en", resources: { en: { translation: { reminders } } } }));

describe("choosing a reminder", () => {
  test.each([MONTHLY, { kind: "cleaning", days: "7" }])("%j is free and survives a relaunch", async (choice) => {
    const { world, product } = await withReminder(choice, {});
    await world.relaunch();
    expect(world.select(selectReminderChoice, product.id)).toEqual(choice);
  });

  test.each([
    { kind: "review", days: "14" },
    { kind: "cleaning", days: "30" },
    { kind: "beforeUseBy", days: "30" },
  ])("%j needs the paid plan", async (choice) => {
    const { world, product } = await withReminder(MONTHLY, {});
    await expect(choose(world, product, choice)).rejects.toMatchObject({ key: PLAN_NEEDED });
    await world.dispatch(purchase("lifetime"));
    await choose(world, product, choice);
    expect(world.select(selectReminderChoice, product.id)).toEqual(choice);
  });

  test("a paid schedule survives a lapse and a later save, but cannot be changed to another", async () => {
    const { world, product } = await withReminder(null, { openedAt: "2026-06-01" });
    await world.dispatch(purchase("monthly"));
    await choose(world, product, { kind: "review", days: "14" });
    world.clock.advance(40 * DAY_MS);
    await world.dispatch(verifyEntitlement());
    await choose(world, product, world.select(selectReminderChoice, product.id));
    await expect(choose(world, product, { kind: "review", days: "15" })).rejects.toMatchObject({ key: PLAN_NEEDED });
    expect(dueDays(world)).toEqual(["2026-06-15"]);
  });

  test("saving the product again keeps a snooze, and None stops the reminder", async () => {
    const { world, product, id } = await withReminder(MONTHLY, { openedAt: "2026-01-01" });
    await world.dispatch(snoozeReminder(id));
    await choose(world, product, MONTHLY);
    expect(dueDays(world)).toEqual(["2026-06-18"]);
    await choose(world, product, null);
    expect([dueDays(world), world.select(selectReminderChoice, product.id)]).toEqual([[], null]);
  });
});

test("marking a review done starts the next interval, and Undo takes that back", async () => {
  const { world, id } = await withReminder(MONTHLY, { openedAt: "2026-01-01" });
  const { undo } = await world.dispatch(markReminderDone(id));
  expect([dueDays(world), world.select(selectDueCount)]).toEqual([["2026-07-15"], 0]);
  await world.dispatch(undo);
  expect([dueDays(world), world.select(selectDueCount)]).toEqual([["2026-01-31"], 1]);
});

test("a reminder before use-by comes once", async () => {
  const choice = { kind: "beforeUseBy", days: "10" };
  const { world, id } = await withReminder(choice, { useByOverride: "2026-06-20" }, { paid: true });
  await world.dispatch(markReminderDone(id));
  expect(dueDays(world)).toEqual([]);
  await expect(world.dispatch(snoozeReminder(id))).rejects.toMatchObject({ key: "reminders.gone" });
});

test("the number due follows the day", async () => {
  const { world } = await withReminder(MONTHLY, { openedAt: "2026-05-17" });
  expect(world.select(selectDueCount)).toBe(0);
  world.clock.advance(DAY_MS);
  world.dispatch(refreshToday());
  expect(world.select(selectDueCount)).toBe(1);
});

describe("pending notifications", () => {
  test("400 products leave the soonest 60, and none for an archived product", async () => {
    const world = await createWorld({ paid: true });
    const days = Array.from({ length: 400 }, (_, index) => addDays("2026-06-16", index));
    const products = await world.addProducts(days.map((day) => ({ useByOverride: addDays(day, 5) })));
    watch(world);
    for (const product of products) await choose(world, product, { kind: "beforeUseBy", days: "5" });
    const pendingDays = async () => (await pending(world)).map(({ date }) => dayOf(date));
    expect(await pendingDays()).toEqual(days.slice(0, 60));

    await world.dispatch(archiveProducts([products[0].id], "finished"));
    await world.dispatch(deleteProducts([products[1].id]));
    expect(await pendingDays()).toEqual(days.slice(2, 62));
    await world.dispatch(unarchiveProducts([products[0].id]));
    expect(await pendingDays()).toEqual([days[0], ...days.slice(2, 61)]);
  });

  test("give a count and no product name", async () => {
    const { world } = await withReminder(MONTHLY, { name: "Acne Gel", openedAt: "2026-06-01" });
    watch(world);
    expect(await pending(world)).toEqual([
      { id: "2026-07-01", date: new Date(2026, 6, 1, 9), body: "1 product is due for a review or a clean." },
    ]);
  });

  test("are left alone by an unrelated edit, and renewed at launch", async () => {
    const { world } = await withReminder(MONTHLY, {});
    watch(world);
    await breathe();
    const schedule = jest.spyOn(world.device.notifier, "schedule");
    await world.addProducts([{}]);
    await breathe();
    expect(schedule).not.toHaveBeenCalled();
    await world.relaunch();
    watch(world);
    await breathe();
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test("start once permission is given", async () => {
    const { world } = await withReminder(MONTHLY, {});
    watch(world, "askable");
    expect([await pending(world), world.select(selectNotifierProblem)]).toEqual([[], "askable"]);
    await world.dispatch(allowNotifications());
    expect([(await pending(world)).length, world.select(selectNotifierProblem)]).toEqual([1, null]);
  });

  test("a failure is reported and tried again on return", async () => {
    const { world } = await withReminder(MONTHLY, {});
    jest.spyOn(world.device.notifier, "schedule").mockRejectedValueOnce(new Error("No room"));
    watch(world);
    expect([await pending(world), world.select(selectNotifierProblem)]).toEqual([[], "failed"]);
    world.dispatch(appResumed());
    expect([(await pending(world)).length, world.select(selectNotifierProblem)]).toEqual([1, null]);
  });
});
