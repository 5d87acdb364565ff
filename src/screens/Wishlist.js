export const Wishlist = () => null;
