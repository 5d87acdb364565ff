import { zlibSync } from "fflate";

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const EIGHT_BIT_RGBA = [8, 6, 0, 0, 0];

const bigEndian = (number) => [24, 16, 8, 0].map((shift) => (number >>> shift) & 0xff);

const crc32 = (bytes) => {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
  }
  return ~crc;
};

const chunk = (name, data) => {
  const body = [...[...name].map((letter) => letter.charCodeAt(0)), ...data];
  return [...bigEndian(data.length), ...body, ...bigEndian(crc32(body))];
};

/** A square of RGBA pixels as a PNG file. */
export const encodePng = (pixels, side) => {
  const stride = side * 4;
  // Each row starts with a filter byte, left at 0 for "none".
  const rows = new Uint8Array(side * (stride + 1));
  for (let y = 0; y < side; y++) rows.set(pixels.subarray(y * stride, (y + 1) * stride), y * (stride + 1) + 1);
  return Uint8Array.from([
    ...SIGNATURE,
    ...chunk("IHDR", [...bigEndian(side), ...bigEndian(side), ...EIGHT_BIT_RGBA]),
    ...chunk("IDAT", zlibSync(rows, { level: 1 })),
    ...chunk("IEND", []),
  ]);
};
