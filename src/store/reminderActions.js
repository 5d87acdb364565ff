export const putReminderChoice = async (_tx, _state, _product, _choice) => {};
