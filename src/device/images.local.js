// A local picture is a description, `{ width, height, rgba }`, behind the first bytes of its format.
import { fitWithin } from "../rules/photos.js";
import { LOCAL_ROOT } from "./files.local.js";
import { createImageStore } from "./imageStore.js";

const SIGNATURES = { jpg: [0xff, 0xd8, 0xff, 0xe0, 0, 0, 0, 0], png: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a] };
const USUAL = { width: 3024, height: 4032, rgba: [168, 66, 76, 255], bytesPerPixel: 0 };
const SCHEME = "picture:";

/** A source for `images.store` or the local picker. `{ broken: true }` makes one that cannot be read. */
export const localPicture = ({ size = 2_000_000, mediaType = "image/jpeg", ...picture } = {}) => ({
  uri: SCHEME + JSON.stringify(picture),
  size,
  mediaType,
});

const parse = (text) => {
  try {
    return { ...USUAL, ...JSON.parse(text) };
  } catch {
    return USUAL;
  }
};

export const createLocalImages = (context) => {
  const open = async (address) => {
    const picture = address.startsWith(LOCAL_ROOT)
      ? parse(new TextDecoder().decode((await context.files.read(address.slice(LOCAL_ROOT.length))).subarray(8)))
      : parse(address.slice(SCHEME.length));
    if (picture.broken) throw new Error("Not a picture");
    return picture;
  };

  const render = async (address, { maxSide, format, turn }) => {
    const picture = await open(address);
    const size = fitWithin(picture, maxSide);
    const [width, height] = turn ? [size.height, size.width] : [size.width, size.height];
    const text = JSON.stringify({ ...picture, width, height }).padEnd(width * height * picture.bytesPerPixel);
    const bytes = new Uint8Array(8 + text.length);
    bytes.set(SIGNATURES[format]);
    bytes.set(new TextEncoder().encode(text), 8);
    return { bytes, width, height };
  };

  return createImageStore(context, { render, sample: async (address) => (await open(address)).rgba });
};
