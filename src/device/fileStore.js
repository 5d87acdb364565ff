const SAFE_PATH = /^(?!.*(^|\/)\.\.?(\/|$))[^/\\\0]+(\/[^/\\\0]+)*$/;

const checked = (path) => {
  if (typeof path === "string" && SAFE_PATH.test(path)) return path;
  throw new Error(`Not a relative path: ${path}`);
};

/**
 * The app's files, by relative path, over a platform's `driver`. Folders are made as needed, a file is replaced
 * whole or not at all, and views can follow a path to learn when its file arrives or goes.
 */
export const createFileStore = (driver) => {
  const addresses = new Map();
  const followers = new Map();
  const written = new Set();

  const notify = (path) => followers.get(path)?.forEach((listener) => listener());

  const forget = (path) => {
    const address = addresses.get(path);
    if (typeof address === "string") driver.releaseAddress?.(address);
    addresses.delete(path);
    notify(path);
  };

  const lookUp = (path) => {
    if (addresses.has(path)) return addresses.get(path);
    const found = driver.address(checked(path));
    addresses.set(path, found);
    if (found?.then) {
      const settle = (address) => {
        if (addresses.get(path) !== found) return;
        addresses.set(path, address);
        notify(path);
      };
      found.then(settle, () => settle(null));
    }
    return found;
  };

  const writing = async (path, work) => {
    written.add(checked(path));
    await work();
    forget(path);
  };

  const openWriter = async (path) => {
    const writer = await driver.openWriter(checked(path));
    return { ...writer, close: () => writing(path, writer.close) };
  };

  const read = async (path) => driver.read(checked(path));
  const size = async (path) => driver.size(checked(path));

  return {
    /** `content` is bytes or text. */
    write: async (path, content) => {
      const writer = await openWriter(path);
      try {
        await writer.write(typeof content === "string" ? new TextEncoder().encode(content) : content);
        await writer.close();
      } catch (error) {
        await writer.abort();
        throw error;
      }
    },
    read,
    readText: async (path) => new TextDecoder().decode(await read(path)),
    /** In bytes, or null for a missing file. */
    size,
    exists: async (path) => (await size(path)) != null,
    /** The names of a folder's files. A missing folder has none. */
    list: async (folder) => driver.list(checked(folder)),
    copy: (from, to) => writing(to, () => driver.copy(checked(from), to)),
    move: async (from, to) => {
      await writing(to, () => driver.move(checked(from), to));
      forget(from);
    },
    /** A missing file is no error. */
    remove: async (path) => {
      await driver.remove(checked(path));
      forget(path);
    },
    removeFolder: async (folder) => {
      await driver.removeFolder(checked(folder));
      [...addresses.keys()].filter((path) => path.startsWith(`${folder}/`)).forEach(forget);
    },
    /** `{ write(bytes), close(), abort() }`. The file appears at `close`. */
    openWriter,
    /** `{ size, read(offset, length), close() }`. */
    openReader: async (path) => driver.openReader(checked(path)),
    /** What an image view or the share sheet can open, or null for a missing file. It lasts until the app closes. */
    address: async (path) => lookUp(path),
    /** The same for rendering: undefined while the answer is on its way. */
    addressNow: (path) => (lookUp(path)?.then ? undefined : lookUp(path)),
    follow: (path, listener) => {
      const listeners = followers.get(path) ?? new Set();
      followers.set(path, listeners.add(listener));
      return () => listeners.delete(listener) && listeners.size === 0 && followers.delete(path);
    },
    isWrittenSinceLaunch: (path) => written.has(path),
  };
};
