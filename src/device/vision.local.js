export const createLocalVision = () => ({});
