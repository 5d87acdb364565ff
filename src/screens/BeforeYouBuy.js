export const BeforeYouBuy = () => null;
