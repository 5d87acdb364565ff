import { isReadable } from "../rules/ingredients.js";
import { Refusal } from "../utils/refusal.js";

// Each takes `{ signal, onProgress }`, and rejects with an AbortError when the signal cancels it.

/** Gives a PNG data address to preview. Nothing is stored until the user accepts it. */
export const previewCutOut =
  (photo, options) =>
  async (_, __, { device }) => {
    const { uri } = await device.images.inline(photo, { format: "jpg" });
    const cutOut = await device.vision.cutOut(uri, options);
    if (!cutOut) throw new Refusal("vision.noProduct");
    return cutOut;
  };

/** Reads a label from the "camera" or the "library", and keeps no copy of it. Gives null when the user backs out. */
export const readLabel =
  (from, options) =>
  async (_, __, { device: { images, picker, vision } }) => {
    const [source] = await (from === "camera" ? picker.fromCamera() : picker.fromLibrary());
    if (!source) return null;
    options?.onProgress?.(0);
    const { uri } = await images.inline(source, { format: "jpg" }).finally(() => picker.release(source));
    const text = await vision.readText(uri, options);
    if (!isReadable(text)) throw new Refusal("ingredients.unreadable");
    return text;
  };
