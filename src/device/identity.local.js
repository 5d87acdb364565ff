export const createLocalIdentity = () => ({});
