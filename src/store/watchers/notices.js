export const watchNotices = () => {};
