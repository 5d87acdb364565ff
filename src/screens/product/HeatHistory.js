export const HeatHistory = () => null;
