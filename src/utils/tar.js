// The ustar archive, for plain files with short ASCII names. Each entry states its size ahead of its bytes, so an
// archive of any size is written and read one file at a time.
const BLOCK = 512;
const FIELDS = { name: [0, 100], size: [124, 12], checksum: [148, 8], magic: [257, 5] };

const paddingAfter = (size) => -size & (BLOCK - 1);
const octal = (number, digits) => number.toString(8).padStart(digits, "0");

const checksumOf = (header) => header.reduce((sum, byte, index) => sum + (index >= 148 && index < 156 ? 32 : byte), 0);

const textAt = (header, [start, length]) =>
  String.fromCharCode(...header.subarray(start, start + length)).split("\0")[0];

const headerFor = (name, size, instant) => {
  const header = new Uint8Array(BLOCK);
  const put = (start, text) => header.set(new TextEncoder().encode(text), start);
  put(FIELDS.name[0], name);
  // The mode, owner and group.
  put(100, ["0000644", "0000000", "0000000"].join("\0"));
  put(FIELDS.size[0], octal(size, 11));
  put(136, octal(Math.floor(instant / 1000), 11));
  // A regular file.
  put(156, "0");
  put(FIELDS.magic[0], "ustar\x0000");
  put(FIELDS.checksum[0], `${octal(checksumOf(header), 6)}\0 `);
  return header;
};

/** Writes entries through `write(bytes)`. */
export const createTarWriter = (write, instant) => ({
  add: async (name, bytes) => {
    const entry = new Uint8Array(BLOCK + bytes.length + paddingAfter(bytes.length));
    entry.set(headerFor(name, bytes.length, instant));
    entry.set(bytes, BLOCK);
    await write(entry);
  },
  end: () => write(new Uint8Array(2 * BLOCK)),
});

/**
 * The entry at `offset` of `{ size, read }`, as `{ name, start, size, next }`. Null at the archive's end, and where
 * there is no sound entry.
 */
export const tarEntryAt = async (source, offset) => {
  const header = await source.read(offset, BLOCK);
  if (header.length < BLOCK || textAt(header, FIELDS.magic) !== "ustar") return null;
  if (parseInt(textAt(header, FIELDS.checksum), 8) !== checksumOf(header)) return null;
  const size = parseInt(textAt(header, FIELDS.size), 8);
  const start = offset + BLOCK;
  if (!(size >= 0 && start + size <= source.size)) return null;
  return { name: textAt(header, FIELDS.name), start, size, next: start + size + paddingAfter(size) };
};
