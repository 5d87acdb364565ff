export const UseHistory = () => null;
