import { File, Paths } from "expo-file-system";

/** Deletes a copy that a native module left in the cache. Any other address, such as the user's own file, is spared. */
export const discardTemporaryFile = (uri) => {
  try {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  } catch {
    // The system empties the cache in the end.
  }
};
