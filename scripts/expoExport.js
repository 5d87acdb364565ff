import { EXPO_CLI, run } from "./run.js";
import { prepareScannerAssets } from "./scannerAssets.js";
import { prepareVisionAssets } from "./visionAssets.js";

/** Copies the binaries that the app serves itself from their packages into public/vendor. */
export const prepareAssets = () => Promise.all([prepareVisionAssets(), prepareScannerAssets()]);

export const expoExport = async (args, env) => {
  await prepareAssets();
  run(process.execPath, [EXPO_CLI, "export", ...args], { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env });
};
