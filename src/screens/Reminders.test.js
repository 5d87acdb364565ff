import { act, screen, within } from "@testing-library/react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createPhone, fill, press, pressRole, settle, showApp } from "../../test/phone";
import { reminderIdOf, scheduleOf } from "../rules/reminders";
import { notifierChecked, selectAgenda, selectDueCount, selectReminderChoice } from "../store/slices/reminders.slice";

const withReminders = async (options) => {
  const world = await createPhone(options);
  const plans = [
    [
      { name: "Serum", openedAt: "2026-05-01" },
      { kind: "review", days: "30" },
    ],
    [
      { name: "Brush", category: "tool" },
      { kind: "cleaning", days: "7" },
    ],
    [{ name: "Toner" }, { kind: "beforeUseBy", days: "10" }],
  ];
  const products = await world.addProducts(plans.map(([fields]) => fields));
  await world.put(
    "reminder",
    products.map(({ id }, index) => ({ id: reminderIdOf(id), productId: id, ...scheduleOf(plans[index][1]) }))
  );
  return { world, products };
};

const dueDays = (world) => world.select(selectAgenda).map(({ dueDay }) => dueDay);

describe("the Reminders screen", () => {
  test("lists what is due, upcoming and waiting, and its buttons review, snooze and undo", async () => {
    const { world } = await withReminders();
    await showApp(world, "Reminders");
    for (const text of ["15 days overdue", "In 7 days", "Clean every 7 days", "Waiting for a use-by date"]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
    await press("Mark Serum reviewed");
    expect(await screen.findByText("Nothing is due today.")).toBeOnTheScreen();
    await press("Undo");
    await settle(world);
    expect(world.select(selectDueCount)).toBe(1);
    await press("Snooze Serum");
    expect(await screen.findByText("Snoozed Serum until Jun 18")).toBeOnTheScreen();
  });

  test.each([
    [120, "2026-07-15"],
    [30, "2026-05-31"],
    [-120, "2026-06-18"],
  ])("a swipe of %d points leaves the reminder due on %s", async (translationX, day) => {
    const { world, products } = await withReminders();
    await showApp(world, "Reminders");
    await screen.findByText("Serum");
    const swipe = getByGestureTestId(reminderIdOf(products[0].id));
    await act(async () => fireGestureHandler(swipe, [{ translationX: 0 }, { translationX }]));
    await settle(world);
    expect(dueDays(world)).toEqual([day, "2026-06-22", null]);
  });

  // A phone throws without one, and the library skips that check in tests.
  test("has a gesture root above its rows", async () => {
    await showApp((await withReminders()).world, "Reminders");
    await screen.findByText("Serum");
    expect(screen.UNSAFE_getAllByType(GestureHandlerRootView).at(-1).findAllByType(GestureDetector)).toHaveLength(2);
  });

  test("explains denied notifications, keeps the list and leads to the phone's settings", async () => {
    const { world } = await withReminders();
    world.device.notifier.setPermission("denied");
    world.dispatch(notifierChecked({ permission: "denied" }));
    const openSettings = jest.spyOn(world.device.notifier, "openSettings");
    await showApp(world, "Reminders");
    expect(await screen.findByText("Notifications are off")).toBeOnTheScreen();
    expect(screen.getByText("Serum")).toBeOnTheScreen();
    await press("Open settings");
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test("opens from a notification that started the app", async () => {
    const world = await createPhone();
    world.device.notifier.tap();
    await showApp(world);
    expect(await screen.findByText("No reminders yet")).toBeOnTheScreen();
  });
});

describe("the form's reminder choice", () => {
  const selectable = async () =>
    within(await screen.findByLabelText("Reminder"))
      .getAllByRole("radio", { disabled: false })
      .map((radio) => within(radio).getByText(/\w/).props.children);

  const savedChoice = async (world) => {
    await press("Save");
    await settle(world);
    return world.select(selectReminderChoice, world.select(selectAgenda)[0].product.id);
  };

  test("is none or 30 days on the free plan", async () => {
    const world = await createPhone();
    await showApp(world, "ProductNew");
    expect(await selectable()).toEqual(["None", "30 days"]);
    await fill("Name", "Serum");
    await pressRole("radio", "30 days");
    expect(await savedChoice(world)).toEqual({ kind: "review", days: "30" });
  });

  test("takes 14 days on the paid plan, after refusing 400", async () => {
    const world = await createPhone({ paid: true });
    await showApp(world, "ProductNew");
    await fill("Name", "Serum");
    await pressRole("radio", "Custom interval");
    await fill("Days between reminders", "400");
    await press("Save");
    expect(await screen.findByText("Enter a whole number from 1 to 365")).toBeOnTheScreen();
    await fill("Days between reminders", "14");
    expect(await savedChoice(world)).toEqual({ kind: "review", days: "14" });
  });

  test("is weekly cleaning for a tool, and still shows a paid schedule on the free plan", async () => {
    const { world, products } = await withReminders();
    await showApp(world, "ProductEdit", { id: products[1].id });
    expect(await selectable()).toEqual(["None", "Clean weekly"]);
    screen.unmount();
    await showApp(world, "ProductEdit", { id: products[2].id });
    expect(await selectable()).toEqual(["None", "30 days", "Before use-by"]);
    expect(screen.getByText("Review 10 days before use-by")).toBeOnTheScreen();
  });
});
