export const useEntrance = () => null;
