export const createLocalImages = () => ({});
