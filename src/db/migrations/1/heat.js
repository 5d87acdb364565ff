export const heat = "";
