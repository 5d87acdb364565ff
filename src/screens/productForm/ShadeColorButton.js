export const ShadeColorButton = () => null;
