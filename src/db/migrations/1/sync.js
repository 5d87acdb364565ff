export const sync = "";
