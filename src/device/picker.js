export const createPicker = () => ({});
