import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Refusal } from "../utils/refusal";
import { discardTemporaryFile } from "./temporaryFile";

// Full quality, because the picture is compressed once, when it is stored.
const OPTIONS = { mediaTypes: ["images"], quality: 1 };

const sourcesIn = (result) =>
  (result?.assets ?? []).map(({ uri, fileSize, mimeType }) => ({ uri, size: fileSize, mediaType: mimeType }));

const refuseAs = (key) => (cause) => Promise.reject(Object.assign(new Refusal(key), { cause }));

/** Each call gives a list of `{ uri, size, mediaType }`, which is empty when the user backs out. */
export const createPicker = () => ({
  /** The system's picker needs no permission. A browser ignores `limit`. */
  fromLibrary: ({ limit = 1 } = {}) =>
    launchImageLibraryAsync({
      ...OPTIONS,
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    }).then(sourcesIn, refuseAs("photos.unreadable")),
  fromCamera: async () => {
    if (!(await requestCameraPermissionsAsync()).granted) throw new Refusal("photos.cameraDenied");
    return launchCameraAsync(OPTIONS).then(sourcesIn, refuseAs("photos.noCamera"));
  },
  /** What was picked while Android had closed the app to free memory. It is given once. */
  pending: () => getPendingResultAsync().then(sourcesIn, () => []),
  /** Deletes the picker's copy, which still holds the photo's location. */
  release: ({ uri }) => discardTemporaryFile(uri),
});
