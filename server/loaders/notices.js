export const loadNotices = async () => ({ loaded: 0, skipped: [] });
