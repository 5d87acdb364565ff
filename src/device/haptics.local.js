export const createLocalHaptics = () => ({});
