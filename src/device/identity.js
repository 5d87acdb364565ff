export const createIdentity = () => ({});
