export const notices = async () => {};
