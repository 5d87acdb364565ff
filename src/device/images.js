export const createImages = () => ({});
