export const HeatHint = () => null;
