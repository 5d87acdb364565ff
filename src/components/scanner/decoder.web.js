// Read before the fallback decoder loads, because that installs itself under the same name.
const BUILT_IN = "BarcodeDetector" in globalThis;

let loading = null;

const loadFromOwnServer = async () => {
  const { prepareZXingModule, purgeZXingModule, ZXING_WASM_VERSION } = await import("barcode-detector");
  const locateFile = () => `/vendor/zxing_reader-${ZXING_WASM_VERSION}.wasm`;
  try {
    await prepareZXingModule({ overrides: { locateFile }, fireImmediately: true });
  } catch (error) {
    purgeZXingModule();
    throw error;
  }
};

/** Must finish before a camera starts, or expo-camera fetches its decoder from a CDN. A failed load can be retried. */
export const loadDecoder = async () => {
  if (BUILT_IN) return;
  loading ??= loadFromOwnServer().catch((error) => {
    loading = null;
    throw error;
  });
  await loading;
};
