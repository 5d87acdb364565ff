import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { fitWithin, patchAround } from "../rules/photos";
import { createImageStore } from "./imageStore";
import { readPngPixel } from "./pngPixel";
import { discardTemporaryFile } from "./temporaryFile";

const JPEG_QUALITY = 0.85;

// Android blends only neighbouring pixels, so one large step would skip most of them and look jagged.
const scaleDown = (context, from, maxSide) => {
  for (let side = Math.max(from.width, from.height); side > maxSide;) {
    side = Math.max(maxSide, Math.ceil(side / 2));
    context.resize(fitWithin(from, side));
  }
};

/** The manipulator loads a picture upright and saves pixels alone. Its bitmaps are freed here, not by the collector. */
const redraw = async (address, format, edit) => {
  const context = ImageManipulator.manipulate(address);
  const held = [context];
  const render = async () => {
    const image = await context.renderAsync();
    held.push(image);
    return image;
  };
  try {
    const loaded = await render();
    edit(context, { width: loaded.width, height: loaded.height });
    const { uri, width, height } = await (
      await render()
    ).saveAsync({ format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG, compress: JPEG_QUALITY });
    const bytes = await new File(uri).bytes().finally(() => discardTemporaryFile(uri));
    return { bytes, width, height };
  } finally {
    held.forEach((shared) => shared.release());
  }
};

const render = (address, { maxSide, format, turn }) =>
  redraw(address, format, (context, size) => {
    scaleDown(context, size, maxSide);
    if (turn) context.rotate(90);
  });

const sample = async (address, point) => {
  const { bytes } = await redraw(address, "png", (context, size) => {
    const patch = patchAround(size, point);
    scaleDown(context.crop(patch), patch, 1);
  });
  return readPngPixel(bytes);
};

export const createImages = (context) => createImageStore(context, { render, sample });
