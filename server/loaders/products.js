export const loadProducts = async () => ({ loaded: 0, skipped: [] });
