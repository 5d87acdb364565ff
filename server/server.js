import { createApp } from "./app.js";
import { OperatorError, readConfig } from "./config.js";
import { openDatabase } from "./db/database.js";
import { followFeeds, scheduledFeeds } from "./feeds/timer.js";

const SHUTDOWN_GRACE_MS = 10_000;

/**
 * Opens the database, listens, and follows the feeds that `env` names. `close()` lets running requests finish.
 * `site` is `{ register, fallback }`, for serving pages beside the API.
 */
export const startServer = async (env, { clock = Date, logStream, site } = {}) => {
  const config = readConfig(env);
  const feeds = scheduledFeeds(env);
  const db = await openDatabase(config);
  let app, url;
  try {
    app = createApp({ config, db, clock, logStream, fallback: site?.fallback });
    site?.register(app);
    url = await app.listen({ host: config.host, port: config.port });
  } catch (error) {
    await db.destroy();
    if (error.code !== "EADDRINUSE") throw error;
    throw new OperatorError(`Port ${config.port} is in use. Set PORT to another.`, { cause: error });
  }
  const stopFeeds = followFeeds(feeds, { db, clock, log: app.log });

  const shutDown = async () => {
    const impatience = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    // A kept-alive connection stays open after its last answer.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    await Promise.all([app.close(), stopFeeds()]);
    clearInterval(sweep);
    clearTimeout(impatience);
    await db.destroy();
  };
  let closing;
  return { app, db, config, url, port: app.server.address().port, close: () => (closing ??= shutDown()) };
};
