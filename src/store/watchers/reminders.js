import i18next from "i18next";
import { planNotifications } from "../../rules/reminders.js";
import { createQueue } from "../../utils/tasks.js";
import { appResumed, selectIsForeground, selectToday } from "../slices/app.slice.js";
import { notifierChecked, selectAgenda } from "../slices/reminders.slice.js";

// Leaving the foreground is here so that a new language reaches the pending texts before one of them is shown.
const INPUTS = [
  (state) => state.records.reminder,
  (state) => state.records.product,
  (state) => state.reminders.permission,
  selectToday,
  selectIsForeground,
];

/** Keeps the phone's pending notifications equal to what the stored reminders call for. */
export const watchReminders = (listen) => {
  const enqueue = createQueue();
  // Empty at launch, so everything is scheduled afresh: Android forgets its alarms when an app is force-stopped.
  const sent = new Map();

  const reconcile = async (notifier, plan) => {
    const pending = new Set(await notifier.pendingIds());
    const wanted = new Set(plan.map(({ day }) => day));
    for (const id of pending) if (!wanted.has(id)) await notifier.cancel(id);
    for (const { day, date, count } of plan) {
      const body = i18next.t("reminders.notification", { count });
      const content = `${date.getTime()} ${body}`;
      if (pending.has(day) && sent.get(day) === content) continue;
      await notifier.schedule(day, date, body);
      sent.set(day, content);
    }
  };

  listen({
    predicate: (action, state, before) =>
      appResumed.match(action) || INPUTS.some((select) => select(state) !== select(before)),
    effect: (_, { dispatch, getState, cancelActiveListeners, signal, extra: { device, clock } }) => {
      cancelActiveListeners();
      return enqueue(async () => {
        if (signal.aborted) return;
        try {
          const permission = await device.notifier.getPermission();
          const agenda = permission === "granted" ? selectAgenda(getState()) : [];
          await reconcile(device.notifier, planNotifications(agenda, clock.now()));
          dispatch(notifierChecked({ permission, schedulingFailed: false }));
        } catch {
          dispatch(notifierChecked({ schedulingFailed: true }));
        }
      });
    },
  });
};
