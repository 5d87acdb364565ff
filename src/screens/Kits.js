export const Kits = () => null;
