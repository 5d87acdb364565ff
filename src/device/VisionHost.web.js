/** In the browser the engine runs in a worker, which needs no place on the page. */
export const VisionHost = () => null;
