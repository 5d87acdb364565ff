export const watchHeat = () => {};
