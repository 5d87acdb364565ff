export const watchReminders = () => {};
