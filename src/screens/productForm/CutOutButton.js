export const CutOutButton = () => null;
