import assert from "node:assert/strict";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { gzipSync } from "node:zlib";
import { startTestServer } from "../test/server.js";
import { createApp } from "./app.js";
import { readConfig } from "./config.js";
import { webSite } from "./site.js";

const WEATHER = "/weather?lat=12.3&lon=45.6";
const feed = (tempC) => `lat,lon,tempC,observedAt\n12.3,45.6,${tempC},${new Date().toISOString()}`;

const start = async (t, options) => {
  const server = await startTestServer(options);
  t.after(server.close);
  return server;
};

test("listens on loopback unless told otherwise, and names a bad setting", async (t) => {
  assert.equal(readConfig({}).host, "127.0.0.1");
  assert.throws(() => readConfig({ PORT: "eighty" }), /PORT must be a whole number from 0 to 65535/);
  assert.throws(() => readConfig({ TRUST_PROXY: "true" }), /TRUST_PROXY must list/);
  await assert.rejects(startTestServer({ env: { DATABASE_URL: "mysql://localhost/x" } }), /DATABASE_URL must start/);
  const { another, port } = await start(t);
  await assert.rejects(another({ PORT: String(port) }), /is in use/);
});

test("health follows the database", async (t) => {
  const { app, db } = await start(t);
  assert.deepEqual((await app.inject("/health")).json(), { ok: true });
  await db.destroy();
  assert.equal((await app.inject("/health")).statusCode, 503);
});

test("servers on one database share what either loads, and it outlives them", async (t) => {
  const first = await start(t, { shared: true });
  const second = await first.another();
  await first.load("weather", feed(31));
  assert.equal((await second.app.inject(WEATHER)).json().tempC, 31);
  await second.close();
  assert.equal((await (await first.another()).app.inject(WEATHER)).json().tempC, 31);
});

test("logs and errors hold no coordinates or tokens", async (t) => {
  const { db, logs, url } = await start(t, { env: { LOG_LEVEL: "trace" } });
  const call = (path) => fetch(url + path, { headers: { authorization: "Bearer very-secret" } });
  for (const path of [WEATHER, `${WEATHER}x`, "/unknown?lat=12.3&lon=45.6", "/%zz?lat=12.3&lon=45.6"]) await call(path);
  await db.schema.dropTable("weatherStation").execute();
  const failed = await call(WEATHER);
  assert.equal(failed.status, 500);
  assert.doesNotMatch(await failed.text(), /weatherStation/);
  assert.match(logs.join(), /"route":"\/weather"/);
  assert.doesNotMatch(logs.join(), /12\.3|45\.6|very-secret|remoteAddress/);
});

test("limits each caller, believing a forwarded address only from a named proxy", async (t) => {
  const statuses = async (env, callers) => {
    const { app } = await start(t, { env: { RATE_LIMIT: "2", ...env } });
    const seen = [];
    for (const caller of callers) {
      seen.push((await app.inject({ url: WEATHER, headers: { "x-forwarded-for": caller } })).statusCode);
    }
    assert.equal((await app.inject("/health")).statusCode, 200);
    return seen;
  };
  const [a, b] = ["192.0.2.1", "192.0.2.2"];
  assert.deepEqual(await statuses({}, [a, a, b]), [404, 404, 429]);
  assert.deepEqual(await statuses({ TRUST_PROXY: "loopback" }, [a, a, b, `${b}, ${a}`]), [404, 404, 404, 429]);
});

test("refuses a body past BODY_LIMIT", async () => {
  const app = createApp({ config: readConfig({ BODY_LIMIT: "20", LOG_LEVEL: "silent" }), db: null, clock: Date });
  app.post("/echo", async ({ body }) => body);
  const post = async (text) => (await app.inject({ method: "POST", url: "/echo", payload: { text } })).statusCode;
  assert.deepEqual([await post("short"), await post("x".repeat(20))], [200, 413]);
  await app.close();
});

test("lets only the listed origins call from a page", async (t) => {
  const allowed = async (CORS_ORIGINS, origin) => {
    const { app } = await start(t, { env: { CORS_ORIGINS } });
    return (await app.inject({ url: "/health", headers: { origin } })).headers["access-control-allow-origin"];
  };
  assert.equal(await allowed("", "http://localhost:8081"), undefined);
  assert.equal(await allowed("http://localhost:8081", "http://localhost:8081"), "http://localhost:8081");
  assert.equal(await allowed("http://localhost:8081", "http://localhost:9"), undefined);
});

test("closing lets a running request finish", async (t) => {
  let closing;
  const closeThenAnswer = async () => {
    closing = server.close();
    while (server.app.server.listening) await setImmediate();
    return "done";
  };
  const server = await start(t, { site: { register: (app) => app.get("/slow", closeThenAnswer) } });
  assert.equal(await (await fetch(`${server.url}/slow`)).text(), "done");
  await closing;
});

test("serves the web build beside the API", async (t) => {
  const root = await mkdtemp(join(tmpdir(), "makeup-site-"));
  t.after(() => rm(root, { recursive: true }));
  const script = `/static/index-${"a1".repeat(16)}.js`;
  await mkdir(join(root, "static"));
  await writeFile(join(root, "index.html"), "<p>App</p>");
  await writeFile(join(root, script), "run()");
  await writeFile(join(root, `${script}.gz`), gzipSync("run()"));
  const { url } = await start(t, { site: webSite(root), env: { RATE_LIMIT: "1" } });
  const get = (path, accept = "*/*") => fetch(url + path, { headers: { accept } });

  for (const path of ["/", "/storage", "/product/new", "/storage/St.%20Ives"]) {
    const page = await get(path, "text/html");
    assert.deepEqual([page.status, await page.text()], [200, "<p>App</p>"], path);
    assert.equal(page.headers.get("cache-control"), "no-cache");
  }
  const code = await get(script);
  assert.equal(await code.text(), "run()");
  assert.equal(code.headers.get("content-encoding"), "gzip");
  assert.match(code.headers.get("cache-control"), /immutable/);
  assert.equal((await get("/static/gone.js")).status, 404);
  assert.equal((await get("/sync/unknown", "application/json")).status, 404);
  assert.equal((await get("/weather", "text/html")).status, 400);
});
