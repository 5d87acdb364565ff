export const syncRoutes = async () => {};
