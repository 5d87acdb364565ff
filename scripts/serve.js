#!/usr/bin/env node
import { existsSync } from "node:fs";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { onShutdown, runCommand } from "../server/command.js";
import { OperatorError } from "../server/config.js";
import { startServer } from "../server/server.js";
import { webSite } from "../server/site.js";

const root = fileURLToPath(new URL("..", import.meta.url));

await runCommand(async () => {
  const build = resolve(process.env.WEB_DIR || join(root, "dist"));
  if (!existsSync(join(build, "index.html"))) {
    throw new OperatorError(`There is no web build in ${build}. Run "npm run build:web" first.`);
  }
  const server = await startServer(process.env, { site: webSite(build) });
  onShutdown(server.close);
  console.log(`Serving ${server.url}`);
  if (!server.config.databaseUrl) console.log(`The server's data is in ${server.config.dataDir}`);
});
