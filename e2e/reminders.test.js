import assert from "node:assert/strict";
import { test } from "node:test";
import { reminderIdOf, scheduleOf } from "../src/rules/reminders.js";
import { write } from "../src/store/write.js";
import { openApp } from "./harness.js";
import { openSeeded } from "./seed.js";

const NOW = new Date(2026, 5, 15, 10);

const twoReminders = async (world, { reminder }) => {
  await world.dispatch(
    write((tx) =>
      tx.remove(
        "reminder",
        reminder.map(({ id }) => id)
      )
    )
  );
  const products = await world.addProducts([
    { name: "Night Serum", category: "skincare", openedAt: "2026-05-01" },
    { name: "Fan Brush", category: "tool", openedAt: "2026-06-08" },
  ]);
  const choices = [
    { kind: "review", days: "30" },
    { kind: "cleaning", days: "7" },
  ];
  await world.put(
    "reminder",
    products.map(({ id }, index) => ({ id: reminderIdOf(id), productId: id, ...scheduleOf(choices[index]) }))
  );
};

const swipe = async ({ page, text }, name, distance) => {
  // Hovering waits for the row to stop moving.
  await text(name).hover();
  const { y, height } = await text(name).boundingBox();
  const from = distance > 0 ? 100 : 280;
  await page.mouse.move(from, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(from + distance, y + height / 2, { steps: 20 });
  await page.mouse.up();
};

const openReminders = (t) => openSeeded(t, { path: "/reminders", now: NOW, paid: false, prepare: twoReminders });

test("buttons review and snooze reminders, and a reload keeps that", async (t) => {
  const app = await openReminders(t);
  await app.see("15 days overdue");
  await app.see("Notifications are unavailable here");
  await app.inspect("reminders");
  await app.press("Mark Night Serum reviewed");
  await app.see("In 30 days");
  await app.press("Snooze Fan Brush");
  await app.see("Snoozed Fan Brush until Jun 18");
  await app.page.reload();
  for (const text of ["Nothing is due today.", "In 3 days", "In 30 days"]) await app.see(text);
});

test("a swipe right marks a reminder done and a swipe left snoozes it, without opening the product", async (t) => {
  const app = await openReminders(t);
  await app.see("Notifications are unavailable here");
  await swipe(app, "Fan Brush", -180);
  await app.see("Snoozed Fan Brush until Jun 18");
  await swipe(app, "Night Serum", 180);
  await app.see("Reviewed Night Serum");
  assert.equal(new URL(app.page.url()).pathname, "/reminders");
  await app.press("Undo");
  await app.see("15 days overdue");
});

test("on the free plan 30 days is the only reminder that can be chosen", async (t) => {
  const app = await openApp(t, { path: "/product/new" });
  await app.field("Name").fill("Night Serum");
  await app.role("radio", "30 days").click();
  const selectable = app.role("radiogroup", "Reminder").getByRole("radio", { disabled: false });
  assert.deepEqual(await selectable.allTextContents(), ["None", "30 days"]);
  await app.inspect("reminder-field-free");
  await app.press("Save");
  await app.button("Log use").waitFor();
  await app.goto("/reminders");
  await app.see("Review every 30 days");
});

test("on the paid plan a reminder can be every 14 days", async (t) => {
  const app = await openApp(t, { path: "/product/new", paid: true });
  await app.field("Name").fill("Night Serum");
  await app.role("radio", "Custom interval").click();
  await app.field("Days between reminders").fill("14");
  await app.inspect("reminder-field-paid");
  await app.press("Save");
  await app.button("Log use").waitFor();
  await app.goto("/reminders");
  await app.see("Review every 14 days");
});
