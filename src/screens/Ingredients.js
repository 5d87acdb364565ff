export const Ingredients = () => null;
