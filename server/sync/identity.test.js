import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { after, before, describe, test } from "node:test";
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from "jose";
import { startTestServer } from "../../test/server.js";
import { newKeyToken, syncClient, wireProduct } from "../../test/syncClient.js";

const APPLE = { iss: "https://appleid.apple.com", aud: "com.example.app" };
const GOOGLE = { iss: "https://accounts.google.com", aud: "android-client" };
const DAY_MS = 86_400_000;

describe("sync sign-in", () => {
  let now = Date.UTC(2026, 5, 15);
  const clock = { now: () => now };
  let apple, google, keyServer, env, server;

  const sign = (claims, { privateKey }) =>
    new SignJWT({ sub: "user-1", exp: now / 1000 + 600, ...claims })
      .setProtectedHeader({ alg: "RS256", kid: "one" })
      .sign(privateKey);
  const statusWith = async (token, url = server.url) => (await syncClient(url, token).pull()).status;
  const openSession = async (token) => (await syncClient(server.url, token).request("POST", "/sync/session")).body;

  before(async () => {
    [apple, google] = await Promise.all([generateKeyPair("RS256"), generateKeyPair("RS256")]);
    keyServer = createServer(async (request, response) => {
      const pair = { "/apple": apple, "/google": google }[request.url];
      if (!pair) return response.writeHead(500).end();
      response.end(JSON.stringify({ keys: [{ ...(await exportJWK(pair.publicKey)), kid: "one", alg: "RS256" }] }));
    }).listen(0, "127.0.0.1");
    await once(keyServer, "listening");
    const keys = `http://127.0.0.1:${keyServer.address().port}`;
    env = {
      APPLE_KEYS_URL: `${keys}/apple`,
      GOOGLE_KEYS_URL: `${keys}/google`,
      APPLE_CLIENT_IDS: APPLE.aud,
      GOOGLE_CLIENT_IDS: `other-client, ${GOOGLE.aud}`,
    };
    server = await startTestServer({ env, clock });
  });

  after(async () => {
    await server.close();
    keyServer.close();
  });

  test("takes Apple's and Google's own tokens on any call, as different accounts", async () => {
    const asApple = syncClient(server.url, await sign(APPLE, apple));
    assert.equal((await asApple.push([wireProduct("p")])).status, 200);
    assert.equal((await asApple.pull()).body.records.length, 1);
    for (const iss of [GOOGLE.iss, "accounts.google.com"]) {
      const { status, body } = await syncClient(server.url, await sign({ ...GOOGLE, iss }, google)).pull();
      assert.deepEqual([status, body.records], [200, []]);
    }
  });

  test("refuses a token with the wrong signature, issuer, audience or expiry", async () => {
    const tokens = {
      missing: null,
      "not a token": "hello",
      "signed by another": await sign(APPLE, google),
      unsigned: new UnsecuredJWT({ ...APPLE, sub: "user-1", exp: now / 1000 + 600 }).encode(),
      "other issuer": await sign({ ...APPLE, iss: "https://example.com" }, apple),
      "other audience": await sign({ ...APPLE, aud: GOOGLE.aud }, apple),
      expired: await sign({ ...APPLE, exp: now / 1000 - 120 }, apple),
      "no expiry": await sign({ ...APPLE, exp: undefined }, apple),
      "no subject": await sign({ ...APPLE, sub: undefined }, apple),
      "unknown session": "session_abc",
    };
    for (const [name, token] of Object.entries(tokens)) assert.equal(await statusWith(token), 401, name);
  });

  test("every route needs a token", async () => {
    const routes = ["POST /sync/push", "POST /sync/session", "DELETE /sync/data", "GET /media/a", "PUT /media/a"];
    for (const route of routes) {
      assert.equal((await syncClient(server.url, null).request(...route.split(" "))).status, 401, route);
    }
  });

  test("accepts only what the operator has allowed", async () => {
    assert.equal(await statusWith(newKeyToken()), 403);
    const other = await server.another({ ALLOW_SYNC_KEYS: "1", APPLE_CLIENT_IDS: "" });
    assert.equal(await statusWith(newKeyToken(), other.url), 200);
    assert.equal(await statusWith("key_PASSWORD", other.url), 401);
    assert.equal(await statusWith(await sign(APPLE, apple), other.url), 403);
  });

  test("does not sign anyone out when the provider's keys cannot be fetched", async () => {
    const other = await server.another({ APPLE_KEYS_URL: `${env.APPLE_KEYS_URL}/broken` });
    assert.equal(await statusWith(await sign(APPLE, apple), other.url), 503);
  });

  test("a session outlives the platform's token until it is revoked or idle for a year", async () => {
    const identityToken = await sign(APPLE, apple);
    const [first, second] = [await openSession(identityToken), await openSession(identityToken)];
    assert.equal(first.account, second.account);
    now += 200 * DAY_MS;
    assert.equal(await statusWith(identityToken), 401);
    assert.equal(await statusWith(first.token), 200);
    now += 200 * DAY_MS;
    assert.deepEqual([await statusWith(first.token), await statusWith(second.token)], [200, 401]);

    assert.equal((await openSession(first.token)).statusCode, 401);
    await syncClient(server.url, first.token).request("DELETE", "/sync/session");
    assert.equal(await statusWith(first.token), 401);
  });

  test("signing out everywhere ends one account's sessions", async () => {
    const identityToken = await sign(APPLE, apple);
    const [lost, held] = [await openSession(identityToken), await openSession(identityToken)];
    const stranger = await openSession(await sign({ ...APPLE, sub: "user-2" }, apple));
    await syncClient(server.url, held.token).request("DELETE", "/sync/session?everywhere=true");
    assert.deepEqual([await statusWith(lost.token), await statusWith(stranger.token)], [401, 200]);
  });

  test("neither the database nor the log holds a token or the user's id", async () => {
    const { token } = await openSession(await sign(APPLE, apple));
    await statusWith(token);
    const kept = JSON.stringify([server.logs, await server.db.selectFrom("syncSession").selectAll().execute()]);
    assert.ok(!kept.includes(token) && !kept.includes("user-1"));
  });

  test("guessing tokens is held to the rate limit", async () => {
    const other = await server.another({ RATE_LIMIT: "2" });
    const statuses = [];
    for (const guess of ["a", "b", "c"]) {
      statuses.push((await syncClient(other.url, guess).request("POST", "/sync/session")).status);
    }
    assert.deepEqual(statuses, [401, 401, 429]);
  });
});
