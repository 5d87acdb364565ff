export const Storage = () => null;
