export const backups = "";
