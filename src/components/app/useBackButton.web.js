export const useBackButton = () => {};
