import assert from "node:assert/strict";
import { test } from "node:test";
import { writeDemoFeeds } from "../../scripts/demoFeeds.js";
import { DEMO_POSITION } from "../../src/data/demoPosition.js";
import { startTestServer } from "../../test/server.js";
import { FEEDS } from "./feeds.js";

test("the demo's feeds load whole, and it is hot where the demo stands", async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const feeds = writeDemoFeeds(server.config.dataDir, Date.now());
  for (const [kind, { setting }] of Object.entries(FEEDS)) {
    assert.deepEqual((await server.loadFile(kind, feeds[setting])).skipped, [], kind);
  }
  const { tempC, recentHighC } = (await server.app.inject({ url: "/weather", query: DEMO_POSITION })).json();
  assert.deepEqual([tempC, recentHighC], [34, 37]);
});
