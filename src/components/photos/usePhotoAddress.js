import { useCallback, useEffect, useSyncExternalStore } from "react";
import { photoPath, thumbnailPath } from "../../rules/photos";
import { useDevice } from "../app/DeviceContext";

const useFileAddress = (path) => {
  const { files } = useDevice();
  const subscribe = useCallback((listener) => (path ? files.follow(path, listener) : () => {}), [files, path]);
  return useSyncExternalStore(subscribe, () => (path ? files.addressNow(path) : null));
};

/** The address of a photo's file: undefined while it is looked up, and null until the file is on this device. */
export const usePhotoAddress = (photo) => useFileAddress(photo && photoPath(photo));

/** The same for its thumbnail, which is made on first sight when the photo came by sync or restore. */
export const useThumbnailAddress = (photo) => {
  const { images } = useDevice();
  const thumbnail = useFileAddress(photo && thumbnailPath(photo));
  const source = usePhotoAddress(thumbnail === null ? photo : null);
  useEffect(() => {
    if (source) images.ensureThumbnail(photo);
  }, [images, photo, source]);
  return thumbnail;
};
