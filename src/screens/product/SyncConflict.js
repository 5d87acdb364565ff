export const SyncConflict = () => null;
