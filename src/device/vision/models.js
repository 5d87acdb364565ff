import { fromBase64 } from "./base64.js";
import { openLane } from "./lane.js";

// Each lane holds its own copy of the runtime and the model, so memory sets the limit.
const MOST_LANES = 3;

const once = (load) => {
  const loaded = new Map();
  return (name) => loaded.get(name) ?? loaded.set(name, load(name)).get(name);
};

/** The files that scripts/visionAssets.js wrote, each loaded on first use. `runScript(path)` runs a public script. */
export const createModels = (runScript) => {
  const take = async (name) => {
    await runScript(`vendor/vision/${name}.js`);
    const asset = globalThis.visionAssets[name];
    delete globalThis.visionAssets[name];
    return asset;
  };

  const bytesOf = async (name) => fromBase64(await take(name));

  const runtimeFiles = once(async () => ({ loadRuntime: await take("runtime"), wasm: await bytesOf("wasm") }));

  const startRuntime = once(async () => {
    const { loadRuntime, wasm } = await runtimeFiles();
    const ort = loadRuntime();
    ort.env.wasm.numThreads = 1;
    ort.env.wasm.wasmPaths = {
      "ort-wasm-simd.wasm": URL.createObjectURL(new Blob([wasm], { type: "application/wasm" })),
    };
    return ort;
  });

  const open = once(async (name) => {
    const { InferenceSession, Tensor } = await startRuntime();
    const session = await InferenceSession.create(await bytesOf(name));
    const [input] = session.inputNames;
    const [output] = session.outputNames;
    return async ({ data, dims }) =>
      (await session.run({ [input]: new Tensor("float32", data, dims) }, [output]))[output];
  });

  const openLanes = once(async (name) => {
    const files = { ...(await runtimeFiles()), model: await bytesOf(name) };
    const length = Math.min(MOST_LANES, (navigator.hardwareConcurrency ?? 1) - 1);
    const attempts = await Promise.allSettled(Array.from({ length }, () => openLane(files)));
    const lanes = attempts.flatMap(({ value }) => value ?? []);
    return lanes.length > 0 ? lanes : [await open(name)];
  });

  return {
    text: once(async (name) => new TextDecoder().decode(await bytesOf(name))),
    /** Gives the model as a function from one `{ data, dims }` to another. */
    open,
    /** Gives several such functions that can run at once, or a single one where workers do not start. */
    openLanes,
  };
};
