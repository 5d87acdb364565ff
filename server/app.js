import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import Fastify, { LogController } from "fastify";
import { sql } from "kysely";
import { noticesRoutes } from "./routes/notices.js";
import { productsRoutes } from "./routes/products.js";
import { syncRoutes } from "./routes/sync.js";
import { weatherRoutes } from "./routes/weather.js";

const ROUTES = [weatherRoutes, productsRoutes, noticesRoutes, syncRoutes];
const REQUEST_TIMEOUT_MS = 120_000;

// Only the route's pattern is logged: a query holds coordinates or a barcode, and headers hold tokens.
const logAnswer = (request, reply, done) => {
  const { method, routeOptions } = request;
  request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) });
  done();
};

// A database error can quote the values of its query, so neither the caller nor the log gets more than its kind.
const answerError = (error, request, reply) => {
  if (error.statusCode >= 400 && error.statusCode < 500) return reply.send(error);
  const stack = error.stack?.split("\n").filter((line) => /^\s+at /.test(line));
  request.log.error({ route: request.routeOptions.url, error: error.name, code: error.code, stack });
  return reply.code(500).send({ statusCode: 500, error: "Internal Server Error", message: "Something went wrong." });
};

const api = async (app, { config, db, clock }) => {
  if (config.requestsPerMinute > 0)
    await app.register(rateLimit, { max: config.requestsPerMinute, timeWindow: 60_000 });
  app.addHook("onRequest", (_, reply, done) => {
    reply.header("cache-control", "no-store");
    done();
  });
  app.get("/health", { config: { rateLimit: false } }, async (_, reply) => {
    try {
      await sql`select 1`.execute(db);
      return { ok: true };
    } catch {
      return reply.code(503).send({ ok: false });
    }
  });
  for (const routes of ROUTES) app.register(routes, { config, db, clock });
};

/** The API as a Fastify instance that is not yet listening. `fallback` may answer a request that no route knows. */
export const createApp = ({ config, db, clock, logStream, fallback }) => {
  const app = Fastify({
    logger: { level: config.logLevel, stream: logStream, serializers: { req: ({ method }) => ({ method }) } },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustProxy,
    bodyLimit: config.bodyLimit,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  app.addHook("onRequest", (_, reply, done) => {
    reply.header("x-content-type-options", "nosniff");
    done();
  });
  app.addHook("onResponse", logAnswer);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(
    (request, reply) =>
      fallback?.(request, reply) ??
      reply.code(404).send({ statusCode: 404, error: "Not Found", message: "No such route." })
  );
  if (config.corsOrigins.length > 0) {
    const origin = config.corsOrigins.includes("*") ? "*" : config.corsOrigins;
    app.register(cors, { origin, methods: ["GET", "HEAD", "POST", "PUT", "DELETE"], maxAge: 3600 });
  }
  app.register(api, { config, db, clock });
  return app;
};
