export const HeatSettings = () => null;
