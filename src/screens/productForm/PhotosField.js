export const PhotosField = () => null;
