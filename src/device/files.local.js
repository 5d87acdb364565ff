import { createFileStore } from "./fileStore.js";

export const LOCAL_ROOT = "memory:///";

const joined = (chunks) => {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
};

/** Files in memory. `contents` maps each path to its bytes, and `setFull(true)` makes writes fail. */
export const createLocalFiles = () => {
  const contents = new Map();
  let isFull = false;

  const read = (path) => {
    if (!contents.has(path)) throw new Error(`No such file: ${path}`);
    return contents.get(path);
  };

  const needRoom = () => {
    if (isFull) throw new Error("No space left on device");
  };

  const under = (folder) => [...contents.keys()].filter((path) => path.startsWith(`${folder}/`));

  const files = createFileStore({
    read: (path) => read(path).slice(),
    size: (path) => contents.get(path)?.length ?? null,
    list: (folder) =>
      under(folder)
        .map((path) => path.slice(folder.length + 1))
        .filter((name) => !name.includes("/")),
    copy: (from, to) => {
      needRoom();
      contents.set(to, read(from));
    },
    move: (from, to) => {
      const bytes = read(from);
      contents.delete(from);
      contents.set(to, bytes);
    },
    remove: (path) => contents.delete(path),
    removeFolder: (folder) => under(folder).forEach((path) => contents.delete(path)),
    openWriter: (path) => {
      const chunks = [];
      return {
        write: async (bytes) => {
          needRoom();
          chunks.push(Uint8Array.from(bytes));
        },
        close: async () => void contents.set(path, joined(chunks)),
        abort: async () => {},
      };
    },
    openReader: (path) => {
      const bytes = read(path);
      return {
        size: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => {},
      };
    },
    address: (path) => (contents.has(path) ? LOCAL_ROOT + path : null),
  });

  return { ...files, contents, setFull: (full) => (isFull = full) };
};
