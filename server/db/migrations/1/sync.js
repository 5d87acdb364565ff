export const sync = async () => {};
