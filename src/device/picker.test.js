import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { createPicker } from "./picker";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKED = { canceled: false, assets: [{ uri: "file:///a.heic", fileSize: 12, mimeType: "image/heic" }] };
const SOURCES = [{ uri: "file:///a.heic", size: 12, mediaType: "image/heic" }];
const picker = createPicker();

beforeEach(() => jest.resetAllMocks());

test("asks the library for as many pictures as there is room for", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(PICKED).mockResolvedValue({ canceled: true, assets: null });
  expect(await picker.fromLibrary({ limit: 3 })).toEqual(SOURCES);
  expect(await picker.fromLibrary()).toEqual([]);
  expect(ImagePicker.launchImageLibraryAsync.mock.calls.flat()).toMatchObject([
    { mediaTypes: ["images"], allowsMultipleSelection: true, selectionLimit: 3 },
    { allowsMultipleSelection: false },
  ]);
});

test("opens the camera only with permission, and says when it cannot", async () => {
  ImagePicker.requestCameraPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValue({ granted: true });
  await expect(picker.fromCamera()).rejects.toMatchObject({ key: "photos.cameraDenied" });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  ImagePicker.launchCameraAsync.mockResolvedValueOnce(PICKED).mockRejectedValue(new Error("No camera"));
  expect(await picker.fromCamera()).toEqual(SOURCES);
  await expect(picker.fromCamera()).rejects.toMatchObject({ key: "photos.noCamera" });
});

test.each([
  [PICKED, SOURCES],
  [null, []],
  [{ code: "ERR", message: "Failed" }, []],
])("reads the pending result %j", async (result, sources) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await picker.pending()).toEqual(sources);
});

test("deletes its copy in the cache and nothing else", () => {
  const [copy, own] = [Paths.cache, Paths.document].map((folder) => new File(folder, "picked.jpg"));
  for (const file of [copy, own]) {
    file.write("x");
    picker.release({ uri: file.uri });
  }
  expect([copy.exists, own.exists]).toEqual([false, true]);
});
