import { createFileStore } from "./fileStore";

const orNullIfMissing = (promise) =>
  promise.catch((error) => (error.name === "NotFoundError" ? null : Promise.reject(error)));

const split = (path) => [path.slice(0, path.lastIndexOf("/")), path.slice(path.lastIndexOf("/") + 1)];

/** Files in the browser's private file system. */
export const createFiles = ({ space }) => {
  const folders = new Map();

  const folderAt = async (path, create = false) => {
    if (!path) return navigator.storage.getDirectory();
    if (!folders.has(path)) {
      const [parent, name] = split(path);
      folders.set(path, await (await folderAt(parent, create)).getDirectoryHandle(name, { create }));
    }
    return folders.get(path);
  };

  const rooted = (path) => `/${space}/${path}`;

  const handleAt = async (path, create = false) => {
    const [parent, name] = split(rooted(path));
    return (await folderAt(parent, create)).getFileHandle(name, { create });
  };

  const fileAt = async (path) => (await handleAt(path)).getFile();

  // The browser makes a file empty and fills it at close, so an empty one is a write that has not finished.
  const finishedFileAt = async (path) => {
    const file = await orNullIfMissing(fileAt(path));
    return file?.size ? file : null;
  };

  const removeEntry = (path, options) => {
    const [parent, name] = split(rooted(path));
    return orNullIfMissing(folderAt(parent).then((folder) => folder.removeEntry(name, options)));
  };

  const openWriter = async (path) => {
    const stream = await (await handleAt(path, true)).createWritable();
    return {
      write: (bytes) => stream.write(bytes),
      close: () => stream.close(),
      abort: async () => {
        await stream.abort();
        if (!(await finishedFileAt(path))) await removeEntry(path);
      },
    };
  };

  const copy = async (from, to) => {
    const file = await fileAt(from);
    const writer = await openWriter(to);
    await writer.write(file);
    await writer.close();
  };

  const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

  return createFileStore({
    read: async (path) => bytesOf(await fileAt(path)),
    size: async (path) => (await finishedFileAt(path))?.size ?? null,
    list: async (path) => {
      const names = [];
      const entries = (await orNullIfMissing(folderAt(rooted(path))))?.values() ?? [];
      for await (const { kind, name } of entries) if (kind === "file" && !name.endsWith(".crswap")) names.push(name);
      return names;
    },
    copy,
    move: async (from, to) => {
      const handle = await handleAt(from);
      const [parent, name] = split(rooted(to));
      if (handle.move) return handle.move(await folderAt(parent, true), name);
      await copy(from, to);
      await removeEntry(from);
    },
    remove: removeEntry,
    removeFolder: async (path) => {
      await removeEntry(path, { recursive: true });
      folders.clear();
    },
    openWriter,
    openReader: async (path) => {
      const file = await fileAt(path);
      return {
        size: file.size,
        read: (offset, length) => bytesOf(file.slice(offset, offset + length)),
        close: async () => {},
      };
    },
    address: async (path) => {
      const file = await finishedFileAt(path);
      return file && URL.createObjectURL(file);
    },
    releaseAddress: (address) => URL.revokeObjectURL(address),
  });
};
