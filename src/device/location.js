export const createLocation = () => ({});
