export const ReminderField = () => null;
