import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { gzipSync } from "node:zlib";
import { zipSync } from "fflate";
import { startTestServer } from "../../test/server.js";
import { openFeed } from "./source.js";
import { followFeeds } from "./timer.js";

const TEXT = "Łódź, 30 °C\n".repeat(20_000);
const BYTES = Buffer.from(TEXT);
const weatherFeed = (tempC) => `lat,lon,tempC,observedAt\n1,1,${tempC},${new Date().toISOString()}\n2,2,,`;
const tempOn = async (server) => (await server.app.inject("/weather?lat=1&lon=1")).json().tempC;

const start = async (t, options) => {
  const server = await startTestServer(options);
  t.after(server.close);
  return server;
};

const host = async (t, handler) => {
  const server = createServer(handler).listen(0, "127.0.0.1");
  await once(server, "listening");
  t.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}/feed`;
};

const until = async (condition) => {
  while (!(await condition())) await sleep(10);
};

test("reads plain, gzipped and zipped text from a file or an address", async (t) => {
  const { writeFeed } = await start(t);
  const zipped = zipSync({ "feed.csv": BYTES, "__MACOSX/._feed.csv": Buffer.from("x") });
  for (const content of [BYTES, Buffer.from(`\ufeff${TEXT}`), gzipSync(BYTES), zipped]) {
    assert.equal(await openFeed(await writeFeed(content)).text(), TEXT);
    assert.equal(await openFeed(await host(t, (_, response) => response.end(content))).text(), TEXT);
  }
});

test("says why a feed cannot be read", async (t) => {
  const { writeFeed } = await start(t);
  const read = async (content) => openFeed(await writeFeed(content)).text();
  await assert.rejects(read(Buffer.from("café", "latin1")), /not UTF-8/);
  await assert.rejects(read(gzipSync(BYTES).subarray(0, 200)), /unexpected end of file/);
  await assert.rejects(read(zipSync({ a: BYTES, b: BYTES })), /holds 2 files/);
  await assert.rejects(openFeed(`${await writeFeed("")}.missing`).text(), /no such file/);
  await assert.rejects(openFeed(await host(t, (_, response) => response.writeHead(503).end())).text(), /answered 503/);
  const breaksOff = (_, response) =>
    response.writeHead(200, { "content-length": 999 }).write("start", () => response.destroy());
  await assert.rejects(openFeed(await host(t, breaksOff)).text(), /Could not read the feed/);
});

test("WEATHER_FEED is loaded at start", { timeout: 60_000 }, async (t) => {
  const WEATHER_FEED = await host(t, (_, response) => response.end(gzipSync(weatherFeed(31))));
  const server = await start(t, { env: { WEATHER_FEED } });
  await until(() => tempOn(server));
  assert.equal(await tempOn(server), 31);
});

test("the timer keeps the last good data through a failure, then reads on", { timeout: 60_000 }, async (t) => {
  const server = await start(t);
  let body = weatherFeed(31);
  const source = await host(t, (_, response) => response.end(body));
  const warnings = [];
  const log = { info: () => {}, warn: (message) => warnings.push(message) };
  const stop = followFeeds([{ kind: "weather", source, everyMs: 5 }], { db: server.db, clock: Date, log });
  try {
    await until(() => tempOn(server));
    body = "<html>Busy</html>";
    await until(() => warnings.length > 0);
    assert.match(warnings[0], /weather: nothing loaded/);
    assert.equal(await tempOn(server), 31);
    body = weatherFeed(25);
    await until(async () => (await tempOn(server)) === 25);
  } finally {
    await stop();
  }
});

test("closing does not wait for a feed that hangs", { timeout: 60_000 }, async (t) => {
  let asked = false;
  const server = await start(t, { env: { WEATHER_FEED: await host(t, () => (asked = true)) } });
  await until(() => asked);
  await server.close();
  assert.ok(!server.logs.join().includes("nothing loaded"));
});

test("the load command feeds a running server, and explains a mistake", async (t) => {
  const server = await start(t, { shared: true });
  const script = fileURLToPath(new URL("../load.js", import.meta.url));
  const load = (...args) => promisify(execFile)(process.execPath, [script, ...args], { env: server.env });

  const { stdout } = await load("weather", await server.writeFeed(weatherFeed(33)));
  assert.equal(stdout, "weather: 1 loaded, 1 skipped\n  1 skipped, no temperature (row 3)\n");
  assert.equal(await tempOn(server), 33);
  await assert.rejects(load("tides", "file"), { code: 1, stderr: /^Usage:/ });
  await assert.rejects(load("weather", await server.writeFeed("a,b")), {
    code: 1,
    stderr: /^Found no header row.*\n$/,
  });
});
