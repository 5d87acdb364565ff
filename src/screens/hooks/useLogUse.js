export const useLogUse = () => () => {};
