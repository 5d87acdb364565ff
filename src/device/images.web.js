import { colors } from "../data/theme";
import { fitWithin, MEDIA_TYPES, patchAround } from "../rules/photos";
import { createImageStore } from "./imageStore";

const JPEG_QUALITY = 0.85;

/** The browser decodes off the main thread and turns the picture upright. */
const withBitmap = async (address, work) => {
  const bitmap = await createImageBitmap(await (await fetch(address)).blob());
  try {
    return await work(bitmap);
  } finally {
    bitmap.close();
  }
};

const penFor = (width, height) =>
  Object.assign(new OffscreenCanvas(width, height).getContext("2d"), { imageSmoothingQuality: "high" });

const render = (address, { maxSide, format, turn }) =>
  withBitmap(address, async (bitmap) => {
    const size = fitWithin(bitmap, maxSide);
    const [width, height] = turn ? [size.height, size.width] : [size.width, size.height];
    const pen = penFor(width, height);
    if (format === "jpg") Object.assign(pen, { fillStyle: colors.surface }).fillRect(0, 0, width, height);
    if (turn) pen.setTransform(0, 1, -1, 0, width, 0);
    pen.drawImage(bitmap, 0, 0, size.width, size.height);
    const blob = await pen.canvas.convertToBlob({ type: MEDIA_TYPES[format], quality: JPEG_QUALITY });
    return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
  });

const sample = (address, point) =>
  withBitmap(address, (bitmap) => {
    const { originX, originY, width, height } = patchAround(bitmap, point);
    const pen = penFor(width, height);
    pen.drawImage(bitmap, -originX, -originY);
    const totals = [0, 0, 0, 0];
    const { data } = pen.getImageData(0, 0, width, height);
    // Each pixel counts as much as it shows, so a cut-out's edge does not darken the colour.
    for (let at = 0; at < data.length; at += 4) {
      for (let channel = 0; channel < 3; channel++) totals[channel] += data[at + channel] * data[at + 3];
      totals[3] += data[at + 3];
    }
    return totals.map((total, channel) => Math.round(total / (channel < 3 ? totals[3] || 1 : width * height)));
  });

export const createImages = (context) => createImageStore(context, { render, sample });
