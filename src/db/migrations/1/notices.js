export const notices = "";
