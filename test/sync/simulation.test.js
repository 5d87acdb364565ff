import assert from "node:assert/strict";
import { test } from "node:test";
import { simulate } from "./simulation.js";

// SYNC_RUNS=1000 runs the long check. SEED=N SYNC_RUNS=1 repeats one run.
const first = Number(process.env.SEED ?? 1);
const runs = Number(process.env.SYNC_RUNS ?? 8);

test("three devices on a faulty network converge and lose nothing", async (t) => {
  const totals = {};
  for (let seed = first; seed < first + runs; seed++) {
    await t.test(`seed ${seed}`, async () => {
      for (const [name, count] of Object.entries(await simulate(seed))) totals[name] = (totals[name] ?? 0) + count;
    });
  }
  t.diagnostic(JSON.stringify(totals));
  assert.ok(totals.faults > 0, "no request failed, so the run proves little");
});
