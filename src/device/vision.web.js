import { createVisionClient } from "./vision/client";

export const createVision = () =>
  createVisionClient((onMessage) => {
    const worker = new Worker(new URL("./vision/worker", window.location.href));
    worker.onmessage = ({ data }) => onMessage(data);
    worker.onerror = ({ message }) => onMessage({ error: message ?? "The worker did not start" });
    return {
      send: (job) => worker.postMessage({ origin: window.location.origin, job }),
      stop: () => worker.terminate(),
    };
  });
