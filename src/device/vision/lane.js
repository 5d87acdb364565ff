// A worker's script must be a file, which a page on file:// may not open, or text like this, which it may.
const sourceFor = (loadRuntime) => `
  const ort = (${loadRuntime})();
  let session;
  const answer = async ({ wasm, model, data, dims }) => {
    if (model) {
      const address = URL.createObjectURL(new Blob([wasm], { type: "application/wasm" }));
      ort.env.wasm.numThreads = 1;
      ort.env.wasm.wasmPaths = { "ort-wasm-simd.wasm": address };
      session = await ort.InferenceSession.create(model);
      return postMessage({});
    }
    const outputs = await session.run({ [session.inputNames[0]]: new ort.Tensor("float32", data, dims) });
    const output = outputs[session.outputNames[0]];
    postMessage({ data: output.data, dims: output.dims }, [output.data.buffer]);
  };
  onmessage = ({ data }) => answer(data).catch((error) => postMessage({ error: String(error) }));
`;

/** A model on a thread of its own, as a function that takes one input at a time. It ends with the engine. */
export const openLane = async ({ loadRuntime, wasm, model }) => {
  const worker = new Worker(URL.createObjectURL(new Blob([sourceFor(loadRuntime)], { type: "text/javascript" })));
  const ask = (message) =>
    new Promise((resolve, reject) => {
      worker.onmessage = ({ data }) => (data.error ? reject(new Error(data.error)) : resolve(data));
      worker.onerror = (event) => {
        event.preventDefault();
        reject(new Error(event.message));
      };
      worker.postMessage(message);
    });

  try {
    await ask({ wasm, model });
    return ask;
  } catch (error) {
    worker.terminate();
    throw error;
  }
};
