import { OperatorError } from "./config.js";

/** Runs a command's work, and reports an operator's mistake in one line. */
export const runCommand = (work) =>
  work().catch((error) => {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exitCode = 1;
  });

export const onShutdown = (close) => ["SIGINT", "SIGTERM"].forEach((signal) => process.once(signal, close));
