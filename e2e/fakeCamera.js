import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { scratchFolder } from "../test/scratch.js";

// The widths of each digit's two spaces and two bars. An "even" digit is drawn backwards.
const WIDTHS = ["3211", "2221", "2122", "1411", "1132", "1231", "1114", "1312", "1213", "3112"];
const EAN_13_PARITY = "oooooo ooeoee ooeeoe ooeeeo oeooee oeeooe oeeeoo oeoeoe oeoeeo oeeoeo".split(" ");
const UPC_E_PARITY = "eeeooo eeoeoo eeooeo eeoooe eoeeoo eooeeo eoooee eoeoeo eoeooe eooeoe".split(" ");

const widthsOf = (digits, parity = "") =>
  [...digits].map((digit, at) => (parity[at] === "e" ? [...WIDTHS[digit]].reverse().join("") : WIDTHS[digit])).join("");

const ENCODERS = {
  "EAN-13": (code) => `111${widthsOf(code.slice(1, 7), EAN_13_PARITY[code[0]])}11111${widthsOf(code.slice(7))}111`,
  "EAN-8": (code) => `111${widthsOf(code.slice(0, 4))}11111${widthsOf(code.slice(4))}111`,
  "UPC-A": (code) => ENCODERS["EAN-13"](`0${code}`),
  "UPC-E": (code) => `111${widthsOf(code.slice(1, 7), UPC_E_PARITY[code[7]])}111111`,
};

/** A picture of a barcode, as an address. */
export const drawBarcode = (format, code) => {
  let x = 20;
  const bars = [...ENCODERS[format](code)].map((width, index) => {
    x += Number(width);
    return index % 2 ? "" : `<rect x="${x - width}" y="10" width="${width}" height="40"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${x + 20}" height="60">${bars.join("")}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
};

// Runs in the page: JPEG frames of a camera that moves towards the picture, as a hand does.
const toFrames = async (address) => {
  const [WIDTH, HEIGHT, FRAMES] = [640, 480, 23];
  const canvas = Object.assign(document.createElement("canvas"), { width: WIDTH, height: HEIGHT });
  const context = Object.assign(canvas.getContext("2d"), { fillStyle: "white", imageSmoothingQuality: "high" });
  const image = address && Object.assign(new Image(), { src: address });
  await image?.decode();
  return Array.from({ length: FRAMES }, (_, frame) => {
    context.fillRect(0, 0, WIDTH, HEIGHT);
    if (image) {
      const width = WIDTH * (0.6 + (0.7 * frame) / FRAMES);
      const height = (width * image.height) / image.width;
      context.drawImage(image, (WIDTH - width) / 2, (HEIGHT - height) / 2, width, height);
    }
    return canvas.toDataURL("image/jpeg", 0.95).split(",")[1];
  });
};

/** Start Chromium with `args`. Its camera then sees whichever picture `show` was last given, or a white wall. */
export const createFakeCamera = () => {
  const file = join(scratchFolder(), "camera.mjpeg");
  return {
    args: [
      "--use-fake-device-for-media-stream",
      "--use-fake-ui-for-media-stream",
      `--use-file-for-fake-video-capture=${file}`,
    ],
    show: async ({ page }, address) => {
      const frames = await page.evaluate(toFrames, address);
      await writeFile(file, Buffer.concat(frames.map((frame) => Buffer.from(frame, "base64"))));
    },
  };
};

/** The value of a field once it has one. */
export const filledValue = async (app, label) => {
  await app.page.waitForFunction((input) => input.value, await app.field(label).elementHandle());
  return app.field(label).inputValue();
};
