import { Directory, File, FileMode, Paths } from "expo-file-system";
import { createFileStore } from "./fileStore";

/** Files under the documents folder, whose own address changes when iOS updates the app. */
export const createFiles = ({ space, newId }) => {
  const fileAt = (path) => new File(Paths.document, space, ...path.split("/"));
  const folderAt = (path) => new Directory(Paths.document, space, ...path.split("/"));

  const destination = (path) => {
    const file = fileAt(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  };

  const deleteIfThere = (entry) => void (entry.exists && entry.delete());

  // A file is built here and then renamed, so that a kill never leaves half of one. What a kill left is cleared first.
  let isUnfinishedClear = false;
  const startUnfinished = () => {
    if (!isUnfinishedClear) deleteIfThere(folderAt("unfinished"));
    isUnfinishedClear = true;
    const path = `unfinished/${newId()}`;
    destination(path);
    return path;
  };

  const move = (from, to) => fileAt(from).move(destination(to), { overwrite: true });

  return createFileStore({
    read: (path) => fileAt(path).bytes(),
    size: (path) => {
      const file = fileAt(path);
      return file.exists ? file.size : null;
    },
    list: (path) => {
      const folder = folderAt(path);
      return folder.exists ? folder.list().flatMap((entry) => (entry instanceof File ? entry.name : [])) : [];
    },
    move,
    copy: async (from, to) => {
      const unfinished = startUnfinished();
      await fileAt(from).copy(fileAt(unfinished));
      await move(unfinished, to);
    },
    remove: (path) => deleteIfThere(fileAt(path)),
    removeFolder: (path) => deleteIfThere(folderAt(path)),
    openWriter: (path) => {
      const unfinished = startUnfinished();
      fileAt(unfinished).create();
      let handle = fileAt(unfinished).open(FileMode.WriteOnly);
      const finish = () => {
        const open = handle;
        handle = null;
        open?.close();
      };
      return {
        write: async (bytes) => handle.writeBytes(bytes),
        close: async () => {
          finish();
          await move(unfinished, path);
        },
        abort: async () => {
          finish();
          deleteIfThere(fileAt(unfinished));
        },
      };
    },
    openReader: (path) => {
      const handle = fileAt(path).open(FileMode.ReadOnly);
      const { size } = handle;
      return {
        size,
        read: async (offset, length) => {
          if (offset >= size) return new Uint8Array();
          handle.offset = offset;
          return handle.readBytes(Math.min(length, size - offset));
        },
        close: async () => handle.close(),
      };
    },
    address: (path) => {
      const file = fileAt(path);
      return file.exists ? file.uri : null;
    },
  });
};
