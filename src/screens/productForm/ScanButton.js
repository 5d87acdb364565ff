export const ScanButton = () => null;
