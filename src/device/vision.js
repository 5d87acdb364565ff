import { createVisionClient } from "./vision/client";

/** The engine runs in a web view, which VisionHost mounts for as long as `page.current()` gives its props. */
export const createVision = () => {
  const listeners = new Set();
  let current = null;
  let startCount = 0;

  const show = (page) => {
    current = page;
    listeners.forEach((listener) => listener());
  };

  const client = createVisionClient((onMessage) => {
    const id = ++startCount;
    return { send: (job) => show({ id, job, onMessage }), stop: () => show(null) };
  });

  const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  return { ...client, page: { subscribe, current: () => current } };
};
