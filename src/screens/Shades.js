export const Shades = () => null;
