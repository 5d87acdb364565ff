import {
  agendaOf,
  choiceOf,
  isFreeChoice,
  isSameChoice,
  reminderChanges,
  reminderChoiceProblem,
  reminderIdOf,
  scheduleOf,
} from "../rules/reminders.js";
import { Refusal } from "../utils/refusal.js";
import { requireFeature } from "./slices/plan.slice.js";
import { notifierChecked } from "./slices/reminders.slice.js";
import { write } from "./write.js";

/** Part of the transaction that saves a product. An unchanged choice asks nothing of the plan, so it survives a lapse. */
export const putReminderChoice = async (tx, state, product, choice) => {
  const id = reminderIdOf(product.id);
  const [stored] = await tx.get("reminder", [id]);
  if (isSameChoice(choice, stored?.deletedAt ? null : choiceOf(stored))) return;
  const problem = reminderChoiceProblem(choice);
  if (problem) throw new Refusal(problem.key, problem.values);
  if (!isFreeChoice(choice)) requireFeature(state, "flexibleReminders");
  const fields = choice ? scheduleOf(choice) : { active: false };
  await tx.put("reminder", [{ id, productId: product.id, deletedAt: null, ...fields }]);
};

const changeReminder =
  (changeFor) =>
  (id) =>
  (dispatch, getState, { clock }) =>
    dispatch(
      write(async (tx) => {
        const [entry] = agendaOf(await tx.get("reminder", [id]), getState().records.product);
        if (!entry) throw new Refusal("reminders.gone");
        const { lastDoneAt, snoozedUntil, active } = entry.reminder;
        const change = changeFor(entry, clock.now());
        await tx.put("reminder", [{ id, ...change }]);
        return { ...change, undo: write((later) => later.put("reminder", [{ id, lastDoneAt, snoozedUntil, active }])) };
      })
    );

/** These give the changed fields and `undo`, a thunk. */
export const markReminderDone = changeReminder(reminderChanges.done);
export const snoozeReminder = changeReminder(reminderChanges.snooze);

/** Asks for permission, or opens the phone's settings once it will no longer ask. */
export const allowNotifications =
  () =>
  async (dispatch, _, { device: { notifier } }) => {
    if ((await notifier.getPermission()) === "denied") await notifier.openSettings();
    else dispatch(notifierChecked({ permission: await notifier.requestPermission() }));
  };
