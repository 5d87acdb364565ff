export const createVision = () => ({});
