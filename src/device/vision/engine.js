// Runs away from the app: in a hidden web view on phones, and in a worker in the browser.
import { fromBase64 } from "./base64.js";
import { cutOut } from "./cutOut.js";
import { createModels } from "./models.js";
import { readText } from "./readText.js";

const decode = async (dataUri) => {
  const bitmap = await createImageBitmap(new Blob([fromBase64(dataUri.slice(dataUri.indexOf(",") + 1))]));
  const { width, height } = bitmap;
  const pen = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  pen.fillStyle = "white";
  pen.fillRect(0, 0, width, height);
  pen.drawImage(bitmap, 0, 0);
  bitmap.close();
  return { data: pen.getImageData(0, 0, width, height).data, width, height };
};

const encode = async ({ data, width, height }) => {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext("2d", { willReadFrequently: true }).putImageData(new ImageData(data, width, height), 0, 0);
  const blob = await canvas.convertToBlob({ type: "image/png" });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
};

const TASKS = {
  readText,
  cutOut: async (...inputs) => {
    const subject = await cutOut(...inputs);
    return subject && encode(subject);
  },
};

/** Gives a function that does one `{ task, uri }`, sending any number of `{ progress }`, then `{ result }` or `{ error }`. */
export const createEngine = (runScript) => {
  const models = createModels(runScript);
  return async ({ task, uri }, send) => {
    try {
      const result = await TASKS[task](await decode(uri), models, (progress) => send({ progress }));
      send({ result });
    } catch (error) {
      send({ error: String(error?.message ?? error) });
    }
  };
};
