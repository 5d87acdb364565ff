import { createHash } from "node:crypto";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";

const FOLDER = new URL("../public/vendor/", import.meta.url);

const requireBeside = (require, name) => createRequire(require.resolve(name));

/** In a browser expo-camera fetches its barcode decoder from a CDN, unless the app serves that very build itself. */
export const prepareScannerAssets = async () => {
  const besideCamera = requireBeside(createRequire(import.meta.url), "expo-camera/package.json");
  const { ZXING_WASM_SHA256, ZXING_WASM_VERSION } = besideCamera("barcode-detector/ponyfill");
  const decoder = await readFile(
    requireBeside(besideCamera, "barcode-detector").resolve("zxing-wasm/reader/zxing_reader.wasm")
  );
  if (createHash("sha256").update(decoder).digest("hex") !== ZXING_WASM_SHA256) {
    throw new Error(`The installed barcode decoder is not zxing-wasm ${ZXING_WASM_VERSION}. Run npm ci.`);
  }
  await mkdir(FOLDER, { recursive: true });
  await writeFile(new URL(`zxing_reader-${ZXING_WASM_VERSION}.wasm`, FOLDER), decoder);
};
