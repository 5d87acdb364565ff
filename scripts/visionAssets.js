export const prepareVisionAssets = async () => {};
