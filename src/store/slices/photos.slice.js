const NONE = [];

export const selectPhotos = (_state, _ownerId) => NONE;
export const selectCover = (state, ownerId) => selectPhotos(state, ownerId)[0];
