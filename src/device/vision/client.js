import { Refusal } from "../../utils/refusal.js";
import { createQueue } from "../../utils/tasks.js";

export const LONGEST_SILENCE_MS = 90_000;
export const KEPT_WARM_MS = 120_000;

/**
 * The app's side of the engine, which `start(onMessage)` starts, giving `{ send(job), stop() }`. It runs one job at a
 * time, and is stopped when a job is cancelled or fails and when it has been idle, since only that frees its memory.
 */
export const createVisionClient = (start) => {
  const enqueue = createQueue();
  let engine = null;
  let receive = null;
  let timer;
  let jobCount = 0;

  const after = (ms, action) => {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
    // In Node, a waiting timer would keep a finished script alive.
    timer.unref?.();
  };

  const stop = () => {
    clearTimeout(timer);
    engine?.stop();
    engine = null;
  };

  const connect = () => {
    const started = start((message) => {
      if (engine !== started) return;
      if (receive) receive(message);
      else if ("error" in message) stop();
    });
    return started;
  };

  const perform = async (job, { signal, onProgress }) => {
    let cancel;
    try {
      const result = await new Promise((resolve, reject) => {
        const fail = (reason) => reject(Object.assign(new Refusal("vision.failed"), { cause: reason }));
        const expectAnswer = () => after(LONGEST_SILENCE_MS, () => fail("No answer"));
        cancel = () => reject(Object.assign(new Error("Cancelled"), { name: "AbortError" }));
        if (signal?.aborted) return cancel();
        signal?.addEventListener("abort", cancel);
        receive = (message) => {
          if ("error" in message) return fail(message.error);
          if ("result" in message) return resolve(message.result);
          expectAnswer();
          onProgress?.(message.progress);
        };
        expectAnswer();
        engine ??= connect();
        engine.send({ ...job, id: ++jobCount });
      });
      after(KEPT_WARM_MS, stop);
      return result;
    } catch (error) {
      stop();
      throw error;
    } finally {
      receive = null;
      signal?.removeEventListener("abort", cancel);
    }
  };

  const taskNamed =
    (task) =>
    (uri, options = {}) =>
      enqueue(() => perform({ task, uri }, options));

  // Each takes a picture as a data address, and `{ signal, onProgress }`.
  return {
    /** Gives a PNG data address, or null when no product stands out. */
    cutOut: taskNamed("cutOut"),
    /** Gives the text, a row to a line. */
    readText: taskNamed("readText"),
  };
};
