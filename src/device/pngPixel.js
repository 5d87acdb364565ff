import { unzlibSync } from "fflate";

const SIGNATURE_LENGTH = 8;
const COLOR_TYPES = { grey: 0, color: 2, palette: 3, greyAlpha: 4, colorAlpha: 6 };

const chunksByName = (png) => {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const chunks = {};
  for (let at = SIGNATURE_LENGTH; at + 8 <= png.length; at += view.getUint32(at) + 12) {
    const name = String.fromCharCode(...png.subarray(at + 4, at + 8));
    chunks[name] = [...(chunks[name] ?? []), ...png.subarray(at + 8, at + 8 + view.getUint32(at))];
  }
  return chunks;
};

/** `[red, green, blue, alpha]` of a one-pixel PNG. With no neighbours, every row filter leaves the pixel as it is. */
export const readPngPixel = (png) => {
  const { IHDR, IDAT, PLTE, tRNS } = chunksByName(png);
  const [depth, colorType] = IHDR.slice(8);
  const row = unzlibSync(Uint8Array.from(IDAT)).subarray(1);
  const packed = row[0] >> Math.max(0, 8 - depth);
  const channel = (index) => (depth < 8 ? (packed * 255) / (2 ** depth - 1) : row[(index * depth) / 8]);

  switch (colorType) {
    case COLOR_TYPES.palette:
      return [...PLTE.slice(packed * 3, packed * 3 + 3), tRNS?.[packed] ?? 255];
    case COLOR_TYPES.grey:
      return [channel(0), channel(0), channel(0), 255];
    case COLOR_TYPES.greyAlpha:
      return [0, 0, 0, 1].map(channel);
    case COLOR_TYPES.color:
      return [channel(0), channel(1), channel(2), 255];
    default:
      return [0, 1, 2, 3].map(channel);
  }
};
