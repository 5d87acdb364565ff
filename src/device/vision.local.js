import { createVisionClient } from "./vision/client.js";

/** The real client over an engine that a test plays: `await nextJob()` gives `{ task, uri, reply(message) }`. */
export const createLocalVision = () => {
  const jobs = [];
  const takers = [];
  let isRunning = false;

  const client = createVisionClient((reply) => {
    isRunning = true;
    return {
      send: (job) => (takers.length > 0 ? takers.shift()({ ...job, reply }) : jobs.push({ ...job, reply })),
      stop: () => (isRunning = false),
    };
  });

  return {
    ...client,
    nextJob: () => new Promise((resolve) => (jobs.length > 0 ? resolve(jobs.shift()) : takers.push(resolve))),
    isRunning: () => isRunning,
  };
};
