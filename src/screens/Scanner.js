export const Scanner = () => null;
