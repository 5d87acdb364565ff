export const findServerUrl = () => null;
