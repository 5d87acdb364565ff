export const BackupSettings = () => null;
