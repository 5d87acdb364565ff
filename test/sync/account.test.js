import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { FREE_ENTITLEMENT, PLAN_NEEDED } from "../../src/rules/plan.js";
import { appResumed } from "../../src/store/slices/app.slice.js";
import { planKnown } from "../../src/store/slices/plan.slice.js";
import { saveSettings, selectSettings } from "../../src/store/slices/settings.slice.js";
import { selectIsSignedIn, selectSyncQuestion } from "../../src/store/slices/sync.slice.js";
import { createSyncKey, deleteCloudData, signInWithKey, signOut, turnSyncOn } from "../../src/store/sync/account.js";
import { watchSync } from "../../src/store/watchers/sync.js";
import { syncClient } from "../syncClient.js";
import { createSyncDevice, newKey, settle, startSyncServer } from "./devices.js";

describe("the sync account", { timeout: 120_000 }, () => {
  let server;
  before(async () => (server = await startSyncServer()));
  after(() => server.close());

  const cloudNames = async (key) =>
    (await syncClient(server.url, `key_${key}`).pullAll()).records.map(({ fields }) => fields.name).sort();
  const synced = async (key, name) => {
    const device = await createSyncDevice(server, { key });
    await device.addProducts([{ name }]);
    await device.sync();
    return device;
  };

  test("nothing is sent before the switch is on, or without the paid plan", async () => {
    const device = await createSyncDevice(server);
    await assert.rejects(device.dispatch(turnSyncOn()), { key: "sync.problem.signedOut" });
    await device.dispatch(createSyncKey());
    await device.addProducts([{}]);
    await device.sync();
    await device.dispatch(turnSyncOn());
    device.dispatch(planKnown({ entitlement: FREE_ENTITLEMENT }));
    await device.sync();
    await assert.rejects(device.dispatch(turnSyncOn()), { key: PLAN_NEEDED });
    assert.deepEqual(device.requests, ["POST /sync/session"]);
  });

  test("plain HTTP beyond loopback is refused before any request, unless a developer opts in", async () => {
    const device = await createSyncDevice({ url: "http://sync.example.com" });
    device.network = async () => ({ data: { account: "a", token: "t" } });
    await assert.rejects(device.dispatch(createSyncKey()), { key: "sync.problem.plainHttp" });
    assert.deepEqual(device.requests, []);
    device.device.identity.allowsPlainHttp = true;
    await device.dispatch(createSyncKey());
    assert.ok(device.select(selectIsSignedIn));
  });

  test("a session is never shown to another server, and stays out of the store", async () => {
    const key = newKey();
    const device = await synced(key, "Blush");
    const state = JSON.stringify(device.store.getState());
    assert.ok(!state.includes(key) && !state.includes((await device.device.identity.loadSession()).token));

    await device.dispatch(saveSettings({ serverUrl: "https://other.example.com" }));
    device.network = () => assert.fail("sent a request");
    device.requests.length = 0;
    assert.deepEqual([await device.sync(), device.requests], ["sync.problem.signedOut", []]);
  });

  test("a server that does not allow keys says so", async () => {
    const device = await createSyncDevice(await server.another({ ALLOW_SYNC_KEYS: "" }));
    await assert.rejects(device.dispatch(createSyncKey()), { key: "sync.signIn.notAllowed" });
    assert.equal(await device.device.identity.loadSession(), null);
  });

  test("signing out revokes the token and keeps the collection", async () => {
    const device = await synced(newKey(), "Blush");
    const { token } = await device.device.identity.loadSession();
    await device.dispatch(signOut());
    assert.equal((await syncClient(server.url, token).pull()).status, 401);
    assert.deepEqual([device.select(selectIsSignedIn), (await device.live("product")).length], [false, 1]);
  });

  test("signing in as someone else pauses sync until the user agrees", async () => {
    const [mine, theirs] = [newKey(), newKey()];
    const device = await synced(mine, "Mine");
    await synced(theirs, "Theirs");

    await device.dispatch(signInWithKey(theirs));
    await device.sync();
    await assert.rejects(device.dispatch(turnSyncOn()));
    assert.equal(device.select(selectSyncQuestion), "otherAccount");
    assert.deepEqual([await cloudNames(theirs), (await device.live("product")).length], [["Theirs"], 1]);

    await device.dispatch(turnSyncOn({ agreed: true }));
    await device.sync();
    assert.deepEqual([await cloudNames(mine), await cloudNames(theirs)], [["Mine"], ["Mine", "Theirs"]]);
  });

  test("after Delete cloud data, every device turns sync off and asks before uploading again", async () => {
    const key = newKey();
    const [a, b] = [await synced(key, "A"), await synced(key, "B")];
    await settle(a, b);
    await a.dispatch(deleteCloudData());
    await b.addProducts([{ name: "C" }]);
    await b.sync();
    for (const device of [a, b]) {
      assert.equal(device.select(selectSettings).syncEnabled, false);
      await device.relaunch();
      await assert.rejects(device.dispatch(turnSyncOn()), { key: "sync.question.cloudDeleted.notice" });
    }
    assert.deepEqual([await cloudNames(key), (await a.live("product")).length], [[], 2]);

    await b.dispatch(turnSyncOn({ agreed: true }));
    await b.sync();
    assert.deepEqual(await cloudNames(key), ["A", "B", "C"]);
  });

  test("sync runs by itself when turned on, after edits, and on return to the foreground", async (t) => {
    const key = newKey();
    const device = await createSyncDevice(server);
    t.after(device.store.stopListening);
    const until = async (isDone) => {
      while (!(await isDone()) || device.status().running) await sleep(20, null, { signal: t.signal });
    };
    watchSync(device.store.listen);

    await device.dispatch(signInWithKey(key));
    await device.dispatch(turnSyncOn());
    await until(() => device.status().lastSyncAt);

    await device.addProducts([{ name: "Edit" }]);
    await until(async () => (await cloudNames(key)).length === 1);

    await synced(key, "Elsewhere");
    device.requests.length = 0;
    device.dispatch(appResumed({ launch: false }));
    await until(async () => (await device.live("product")).length === 2);
    assert.deepEqual(device.requests, ["GET /sync/pull"]);
  });
});
