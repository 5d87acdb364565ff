/** Returns a function that runs the jobs given to it one at a time, in order. */
export const createQueue = () => {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
};

/** Lets the interface paint in the middle of long work. */
export const breathe = () => new Promise((resolve) => setTimeout(resolve, 0));

export const withTimeout = (promise, ms) => {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => reject(Object.assign(new Error(`No answer in ${ms} ms`), { name: "TimeoutError" })), ms);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
};
