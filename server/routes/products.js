export const productsRoutes = async () => {};
