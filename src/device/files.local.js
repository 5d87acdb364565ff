export const createLocalFiles = () => ({});
