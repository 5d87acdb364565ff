export const useHeatOffer = () => async () => {};
