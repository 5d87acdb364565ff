export const watchSync = () => {};
