export const createLocalPicker = () => ({});
