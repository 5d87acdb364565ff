export const createHaptics = () => ({});
