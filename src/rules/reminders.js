// A choice is what the product form holds: null, or `{ kind, days }` with `days` as typed. Its kind is "review" or
// "cleaning", which repeat, or "beforeUseBy", which comes once.
import { groupBy } from "../utils/collections.js";
import { addDays, dateAt, dayOf } from "../utils/days.js";
import { compareText } from "../utils/text.js";
import { byName } from "./byName.js";
import { isActive } from "./product.js";
import { derivedId, RECORD_TYPES } from "./recordTypes.js";
import { reviewDayOf } from "./useBy.js";

const SNOOZE_DAYS = 3;
const NOTIFY_HOUR = 9;
// iOS keeps 64 pending notifications and silently drops the rest.
const MAX_PENDING = 60;

/** The intervals that need no paid plan. */
export const FREE_DAYS = { review: 30, cleaning: 7 };

const later = (day, other) => (other > day ? other : day);

const daysOf = ({ days }) => (/^\s*\d+\s*$/.test(days) ? Number(days) : NaN);

export const reminderIdOf = (productId) => derivedId("reminder", productId);

export const reminderChoiceProblem = (choice) => choice && RECORD_TYPES.reminder.intervalDays.problem(daysOf(choice));

export const isFreeChoice = (choice) => !choice || daysOf(choice) === FREE_DAYS[choice.kind];

export const isSameChoice = (a, b) => (a && b ? a.kind === b.kind && daysOf(a) === daysOf(b) : !a && !b);

export const kindOf = (reminder) => {
  if (reminder.daysBeforeUseBy) return "beforeUseBy";
  return reminder.targetType === "toolCleaning" ? "cleaning" : "review";
};

export const intervalOf = (reminder) =>
  reminder.daysBeforeUseBy ?? reminder.intervalDays ?? FREE_DAYS[kindOf(reminder)];

export const choiceOf = (reminder) =>
  reminder?.active ? { kind: kindOf(reminder), days: String(intervalOf(reminder)) } : null;

/** The fields of a reminder that a choice sets. */
export const scheduleOf = (choice) => ({
  targetType: choice.kind === "cleaning" ? "toolCleaning" : "productReview",
  intervalDays: choice.kind === "beforeUseBy" ? null : daysOf(choice),
  daysBeforeUseBy: choice.kind === "beforeUseBy" ? daysOf(choice) : null,
  snoozedUntil: null,
  active: true,
});

const scheduledDayOf = (reminder, product) => {
  if (reminder.daysBeforeUseBy) {
    const useBy = reviewDayOf(product);
    return useBy && addDays(useBy, -reminder.daysBeforeUseBy);
  }
  const doneDay = reminder.lastDoneAt == null ? null : dayOf(reminder.lastDoneAt);
  const start = doneDay ? later(doneDay, product.openedAt) : (product.openedAt ?? dayOf(product.createdAt));
  return addDays(start, intervalOf(reminder));
};

/** `{ reminder, product, dueDay }` for each running reminder. `dueDay` is null while it waits for a use-by date. */
export const agendaOf = (reminders, productsById) => {
  const agenda = [];
  for (const reminder of reminders) {
    const product = productsById[reminder.productId];
    if (!reminder.active || !product || !isActive(product)) continue;
    const day = scheduledDayOf(reminder, product);
    agenda.push({ reminder, product, dueDay: day && later(day, reminder.snoozedUntil) });
  }
  return agenda;
};

export const isDue = ({ dueDay }, today) => dueDay !== null && dueDay <= today;

/** The agenda in order, as what is `due`, `upcoming`, and `waiting` for a use-by date. */
export const splitAgenda = (agenda, today) => {
  const sorted = [...agenda].sort(
    (a, b) => compareText(a.dueDay ?? "", b.dueDay ?? "") || byName(a.product, b.product)
  );
  return {
    due: sorted.filter((entry) => isDue(entry, today)),
    upcoming: sorted.filter(({ dueDay }) => dueDay > today),
    waiting: sorted.filter(({ dueDay }) => !dueDay),
  };
};

/** The change that each action makes to a reminder. */
export const reminderChanges = {
  done: ({ reminder }, now) => ({ lastDoneAt: now, snoozedUntil: null, active: !reminder.daysBeforeUseBy }),
  snooze: ({ dueDay }, now) => ({ snoozedUntil: addDays(later(dayOf(now), dueDay), SNOOZE_DAYS) }),
};

/**
 * `{ day, date, count }` for the soonest days with something due. Each count includes everything due before it,
 * because marking anything done plans them all again.
 */
export const planNotifications = (agenda, now) => {
  const today = dayOf(now);
  const firstDay = now < dateAt(today, NOTIFY_HOUR) ? today : addDays(today, 1);
  const dated = agenda.filter(({ dueDay }) => dueDay);
  const byDay = groupBy(dated, ({ dueDay }) => later(firstDay, dueDay));
  let count = 0;
  return [...byDay.keys()]
    .sort()
    .slice(0, MAX_PENDING)
    .map((day) => ({ day, date: dateAt(day, NOTIFY_HOUR), count: (count += byDay.get(day).length) }));
};
