export const createLocalLocation = () => ({});
