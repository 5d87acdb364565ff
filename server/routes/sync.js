import { ACCOUNT_BYTES, ACCOUNT_RECORDS, PUSH_BYTES, PUSH_RECORDS } from "../../src/rules/sync.js";
import { wholeNumber } from "../config.js";
import { eraseAccount } from "../sync/account.js";
import { createIdentityCheck, notSignedIn } from "../sync/identity.js";
import { readMedia, saveMedia } from "../sync/media.js";
import { pullRecords, pushRecords } from "../sync/records.js";
import { Rejection } from "../sync/rejection.js";
import { closeAllSessions, closeSession, isSessionToken, openSession, resumeSession } from "../sync/sessions.js";

const MEDIA_BYTES = 5 * 1024 * 1024;
const MEDIA_TYPES = ["application/octet-stream", "image/jpeg", "image/png"];
// A first sync sends hundreds of pushes, and then a request for each photo.
const BULK_RATE_FACTOR = 10;

const object = (properties, required = []) => ({ type: "object", properties, required });
const since = { type: "string", maxLength: 100 };
const photoParams = object({ photoId: { type: "string", pattern: "^[\\w-]{1,64}$" } });

const tooLarge = (message) => new Rejection(413, "tooLarge", message);
const PUSH_LIMIT = `A push holds at most ${PUSH_RECORDS} records and 2 MB.`;

const answerRejection = (error, request, reply) => {
  const isTooLarge = error.code === "FST_ERR_CTP_BODY_TOO_LARGE";
  const known = isTooLarge ? tooLarge(request.method === "PUT" ? "A photo is at most 5 MB." : PUSH_LIMIT) : error;
  if (!(known instanceof Rejection)) throw error;
  if (known.statusCode === 401) reply.header("www-authenticate", "Bearer");
  return reply.code(known.statusCode).send(known.body);
};

export const syncRoutes = async (app, { config, db, clock }) => {
  const checkIdentity = createIdentityCheck(config.env, clock);
  const limits = {
    records: wholeNumber(config.env, "SYNC_ACCOUNT_RECORDS", ACCOUNT_RECORDS),
    bytes: wholeNumber(config.env, "SYNC_ACCOUNT_BYTES", ACCOUNT_BYTES),
  };
  const bulk = { rateLimit: { max: config.requestsPerMinute * BULK_RATE_FACTOR, timeWindow: 60_000 } };

  app.setErrorHandler(answerRejection);
  app.addContentTypeParser(MEDIA_TYPES, { parseAs: "buffer" }, (_, body, done) => done(null, body));

  // After the rate limit has counted the request, and before its body is read.
  app.decorateRequest("caller", null);
  app.addHook("preParsing", async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    if (!token) throw notSignedIn();
    const caller = isSessionToken(token)
      ? await resumeSession(db, token, clock.now())
      : { account: await checkIdentity(token) };
    request.caller = { ...caller, writer: caller.tokenHash?.slice(0, 8) ?? "" };
  });

  app.post("/sync/session", async ({ caller: { account, tokenHash } }) => {
    // A session that could open another would outlive its own revocation.
    if (tokenHash) throw notSignedIn();
    return { account, token: await openSession(db, account, clock.now()) };
  });

  const revocation = { querystring: object({ everywhere: { type: "boolean" } }) };
  app.delete("/sync/session", { schema: revocation }, async ({ caller, query }, reply) => {
    if (query.everywhere) await closeAllSessions(db, caller.account);
    else if (caller.tokenHash) await closeSession(db, caller.tokenHash);
    return reply.code(204).send();
  });

  app.delete("/sync/data", async ({ caller }, reply) => {
    await eraseAccount(db, caller.account, clock.now());
    return reply.code(204).send();
  });

  const pull = { querystring: object({ since, restart: { type: "boolean" } }) };
  app.get("/sync/pull", { config: bulk, schema: pull }, ({ caller, query }) => pullRecords(db, caller.account, query));

  const push = { body: object({ since, records: { type: "array" } }, ["records"]) };
  app.post("/sync/push", { config: bulk, schema: push, bodyLimit: PUSH_BYTES }, async ({ caller, body }) => {
    if (body.records.length > PUSH_RECORDS) throw tooLarge(PUSH_LIMIT);
    return pushRecords(db, caller, body, { now: clock.now(), limits });
  });

  const media = { config: bulk, schema: { params: photoParams, querystring: object({ since }) } };
  app.put("/media/:photoId", { ...media, bodyLimit: MEDIA_BYTES }, async ({ caller, params, query, body }, reply) => {
    if (!Buffer.isBuffer(body) || body.length === 0) throw new Rejection(400, "noBytes", "Send the photo's bytes.");
    await saveMedia(db, caller.account, { id: params.photoId, bytes: body, since: query.since }, limits);
    return reply.code(204).send();
  });

  app.get("/media/:photoId", media, async ({ caller, params }, reply) => {
    const { bytes, type } = await readMedia(db, caller.account, params.photoId);
    return reply.type(type).send(bytes);
  });
};
