import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { onShutdown } from "../server/command.js";
import { startServer } from "../server/server.js";
import { prepareAssets } from "./expoExport.js";
import { EXPO_CLI, ROOT } from "./run.js";

const BACKEND_PORT = 3000;
const EXPO_PORT = 8081;
const IS_INTERACTIVE = process.stdout.isTTY && !process.env.CI && !process.env.EXPO_UNSTABLE_HEADLESS;

const isFree = (port) =>
  new Promise((resolve) => {
    const probe = createServer().once("error", () => resolve(false));
    probe.listen(port, () => probe.close(() => resolve(true)));
  });

// Counting up keeps the port the same from run to run, and a browser files its collection under the port.
const freePortFrom = async (first) => {
  let port = first;
  while (!(await isFree(port))) port += 1;
  return String(port);
};

/** Runs the backend and Expo's server until either is stopped. `settings` outrank the environment. */
export const develop = async (settings = {}) => {
  await prepareAssets();
  const server = await startServer({
    // A phone reaches it over the local network, and the page comes from Expo's port.
    HOST: "0.0.0.0",
    CORS_ORIGINS: "*",
    PORT: await freePortFrom(BACKEND_PORT),
    ALLOW_SYNC_KEYS: "1",
    LOG_LEVEL: "warn",
    ...process.env,
    ...settings,
  });

  const expoPort = process.env.EXPO_PORT || (await freePortFrom(EXPO_PORT));
  console.log(`Backend: http://localhost:${server.port}`);
  console.log(`Browser: http://localhost:${expoPort}`);
  console.log(
    IS_INTERACTIVE ? "Phone: scan the QR code below.\n" : "Phone: run this in a terminal to see the QR code.\n"
  );
  const expo = spawn(process.execPath, [EXPO_CLI, "start", "--port", expoPort, ...process.argv.slice(2)], {
    cwd: ROOT,
    stdio: "inherit",
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      // Without a terminal nobody can open the desktop debugger, so Expo need not download it.
      ...(!IS_INTERACTIVE && { EXPO_UNSTABLE_HEADLESS: "1" }),
      EXPO_PUBLIC_SERVER_PORT: String(server.port),
      ...process.env,
      ...settings,
    },
  });
  onShutdown(() => expo.kill());
  const [status] = await once(expo, "exit").finally(server.close);
  process.exitCode = status ?? 0;
};
