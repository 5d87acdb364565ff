import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { zlibSync } from "fflate";
import { createFiles } from "./files";
import { createImages } from "./images";
import { readPngPixel } from "./pngPixel";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const chunk = (name, data) => [0, 0, 0, data.length, ...Buffer.from(name), ...data, 0, 0, 0, 0];

const onePixelPng = (depth, colorType, samples, extra = []) => {
  const packed = zlibSync(Uint8Array.of(4, ...samples));
  return Uint8Array.of(
    ...Buffer.from("\x89PNG\r\n\x1a\n", "latin1"),
    ...chunk("IHDR", [0, 0, 0, 1, 0, 0, 0, 1, depth, colorType, 0, 0, 0]),
    ...extra,
    ...chunk("IDAT", packed.subarray(0, 3)),
    ...chunk("IDAT", packed.subarray(3)),
    ...chunk("IEND", [])
  );
};

let count = 0;
const newId = () => `id${++count}`;
let steps, open, cached, files, images;

// Acts as the native module does, on sizes alone. A saved picture is its size as JSON.
const manipulate = (uri) => {
  let size = uri.includes("camera") ? { width: 3024, height: 4032 } : null;
  const shared = (methods) => {
    const object = { ...methods, release: () => open.delete(object) };
    open.add(object);
    return object;
  };
  const step = (name, apply) => (argument) => {
    steps.push([name, argument]);
    size = apply(argument);
    return context;
  };
  const context = shared({
    resize: step("resize", (to) => to),
    crop: step("crop", ({ width, height }) => ({ width, height })),
    rotate: step("rotate", () => ({ width: size.height, height: size.width })),
    renderAsync: async () => {
      const now = (size ??= JSON.parse(await new File(uri).text()));
      const saveAsync = async () => {
        const file = new File(Paths.cache, newId());
        file.write(now.width === 1 ? onePixelPng(8, 6, [168, 66, 76, 255]) : JSON.stringify(now));
        cached.push(file);
        return { uri: file.uri, ...now };
      };
      return shared({ ...now, saveAsync });
    },
  });
  return context;
};

beforeEach(() => {
  [steps, open, cached] = [[], new Set(), []];
  ImageManipulator.manipulate.mockImplementation(manipulate);
  files = createFiles({ space: newId(), newId });
  images = createImages({ files, newId });
});

const CAMERA_PICTURE = { uri: "file:///mock/cache/camera.jpg" };
const sizeAt = async (path) => JSON.parse(await files.readText(path));

test("scales in halving steps, writes both files and frees what it used", async () => {
  const { id, ...photo } = await images.store(CAMERA_PICTURE);
  expect(photo).toEqual({ format: "jpg", width: 1200, height: 1600 });
  expect(steps.map(([, { height }]) => height)).toEqual([2016, 1600, 800, 480]);
  expect(await sizeAt(`photos/${id}.jpg`)).toEqual({ width: 1200, height: 1600 });
  expect(await sizeAt(`thumbnails/${id}.jpg`)).toEqual({ width: 360, height: 480 });
  expect(cached.map((file) => file.exists)).toEqual([false, false]);
  expect(open.size).toBe(0);
});

test("turns a stored photo", async () => {
  const turned = await images.store(await images.store(CAMERA_PICTURE), { turn: true });
  expect(turned).toMatchObject({ width: 1600, height: 1200 });
  expect(steps).toContainEqual(["rotate", 90]);
});

test("averages a patch that stays inside the photo", async () => {
  const photo = await images.store(CAMERA_PICTURE);
  expect(await images.colorAt(photo, { x: 1, y: 0 })).toBe("#a8424c");
  expect(steps).toContainEqual(["crop", { originX: 1184, originY: 0, width: 16, height: 16 }]);
});

test("inlines a picture as base64", async () => {
  const { uri } = await images.inline(CAMERA_PICTURE, { maxSide: 160 });
  expect(uri).toBe(`data:image/jpeg;base64,${Buffer.from('{"width":120,"height":160}').toString("base64")}`);
});

test("makes one thumbnail for bytes that arrive later, and none for bytes that are no picture", async () => {
  const [late, broken] = ["late", "broken"].map((id) => ({ id, format: "jpg" }));
  expect(await images.ensureThumbnail(late)).toBe(false);

  await files.write("photos/late.jpg", JSON.stringify({ width: 960, height: 600 }));
  expect(await Promise.all([images.ensureThumbnail(late), images.ensureThumbnail(late)])).toEqual([true, true]);
  expect(steps).toEqual([["resize", { width: 480, height: 300 }]]);

  await files.write("photos/broken.jpg", "text");
  expect(await images.ensureThumbnail(broken)).toBe(false);
  expect(open.size).toBe(0);
});

test.each([
  ["8-bit colour", onePixelPng(8, 2, [1, 2, 3]), [1, 2, 3, 255]],
  ["16-bit colour with alpha", onePixelPng(16, 6, [1, 9, 2, 9, 3, 9, 4, 9]), [1, 2, 3, 4]],
  ["grey with alpha", onePixelPng(8, 4, [7, 200]), [7, 7, 7, 200]],
  ["1-bit grey", onePixelPng(1, 0, [0x80]), [255, 255, 255, 255]],
  ["a palette", onePixelPng(1, 3, [0x80], chunk("PLTE", [0, 0, 0, 4, 5, 6])), [4, 5, 6, 255]],
])("reads a pixel saved as %s", (_, png, pixel) => expect(readPngPixel(png)).toEqual(pixel));
