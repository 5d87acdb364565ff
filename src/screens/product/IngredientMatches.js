export const IngredientMatches = () => null;
