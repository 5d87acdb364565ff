export const watchBackups = () => {};
