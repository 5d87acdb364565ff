export const products = async () => {};
