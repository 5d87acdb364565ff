export const noticesRoutes = async () => {};
