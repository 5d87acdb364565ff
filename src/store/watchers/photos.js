export const watchPhotos = () => {};
