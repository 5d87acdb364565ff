export const HeatBanner = () => null;
