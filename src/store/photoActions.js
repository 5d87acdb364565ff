export const putOwnerPhotos = async (_tx, _ownerType, _ownerId, _photos) => {};
export const copyPhotos = (_photos) => async () => [];
