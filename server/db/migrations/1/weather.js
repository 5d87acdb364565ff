export const weather = async () => {};
