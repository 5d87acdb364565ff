export const weatherRoutes = async () => {};
