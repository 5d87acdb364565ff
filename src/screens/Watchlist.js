export const Watchlist = () => null;
