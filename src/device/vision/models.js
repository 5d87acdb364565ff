import { fromBase64 } from "./base64.js";

const once = (load) => {
  const loaded = new Map();
  return (name) => loaded.get(name) ?? loaded.set(name, load(name)).get(name);
};

/** The files that scripts/visionAssets.js wrote, each loaded on first use. `runScript(path)` runs a public script. */
export const createModels = (runScript) => {
  const run = (name) => runScript(`vendor/vision/${name}.js`);

  const bytesOf = async (name) => {
    await run(name);
    const bytes = fromBase64(globalThis.visionAssets[name]);
    delete globalThis.visionAssets[name];
    return bytes;
  };

  const startRuntime = once(async () => {
    await run("runtime");
    const wasm = URL.createObjectURL(new Blob([await bytesOf("wasm")], { type: "application/wasm" }));
    Object.assign(globalThis.ort.env.wasm, { numThreads: 1, wasmPaths: { "ort-wasm-simd.wasm": wasm } });
    return globalThis.ort;
  });

  return {
    text: once(async (name) => new TextDecoder().decode(await bytesOf(name))),
    /** Gives the model as a function from one `{ data, dims }` to another. */
    open: once(async (name) => {
      const { InferenceSession, Tensor } = await startRuntime();
      const session = await InferenceSession.create(await bytesOf(name));
      const [input] = session.inputNames;
      const [output] = session.outputNames;
      return async ({ data, dims }) =>
        (await session.run({ [input]: new Tensor("float32", data, dims) }, [output]))[output];
    }),
  };
};
