export const prepareScannerAssets = async () => {};
