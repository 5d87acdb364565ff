import { setTimeout as sleep } from "node:timers/promises";
import { commaList, wholeNumber } from "../config.js";
import { describeLoad, FEEDS, loadFeed } from "./feeds.js";

const RETRY_MS = 5 * 60_000;
// A longer delay overflows a timer.
const MAX_MINUTES = 21 * 24 * 60;

/** The feeds that the settings name. Several sources of one kind are separated by commas. */
export const scheduledFeeds = (env) =>
  Object.entries(FEEDS).flatMap(([kind, { setting, minutes }]) => {
    const everyMs = wholeNumber(env, `${setting}_MINUTES`, minutes, { min: 1, max: MAX_MINUTES }) * 60_000;
    return commaList(env[setting]).map((source) => ({ kind, source, everyMs }));
  });

/** Loads each feed now and then again and again. A failure keeps the last good data. Gives a function that stops. */
export const followFeeds = (feeds, { db, clock, log }) => {
  const stopping = new AbortController();
  const { signal } = stopping;

  const follow = async ({ kind, source, everyMs }) => {
    while (!signal.aborted) {
      let delay = everyMs;
      try {
        log.info(describeLoad(kind, await loadFeed(db, kind, source, { clock, signal })).join("\n"));
      } catch (error) {
        if (!signal.aborted) log.warn(`${kind}: nothing loaded. ${error.message}`);
        delay = Math.min(everyMs, RETRY_MS);
      }
      await sleep(delay, null, { signal }).catch(() => {});
    }
  };

  const following = feeds.map(follow);
  return async () => {
    stopping.abort();
    await Promise.all(following);
  };
};
