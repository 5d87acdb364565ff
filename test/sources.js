import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

/** The text of each of the app's own modules. */
export const sourceFiles = () =>
  readdirSync("src", { recursive: true })
    .filter((name) => name.endsWith(".js") && !name.endsWith(".test.js"))
    .map((name) => readFileSync(join("src", name), "utf8"));
