export const Safety = () => null;
