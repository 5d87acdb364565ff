// Release builds embed the app with `expo export:embed` and open the engine's page from file://. This does the same
// in Chromium with the network off, playing the native side of the bridge. Like iOS, it refuses to fetch a file.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import { basename, dirname, join } from "node:path";
import { test } from "node:test";
import { pathToFileURL } from "node:url";
import { launchPhone } from "../../e2e/harness.js";
import { measureCutOut } from "../../e2e/visionSteps.js";
import { prepareAssets } from "../../scripts/expoExport.js";
import { EXPO_CLI, run } from "../../scripts/run.js";
import { scratchFolder } from "../scratch.js";

const embed = async (platform) => {
  const folder = scratchFolder();
  const bundle = join(folder, "main.jsbundle");
  const options = { platform, dev: "false", "entry-file": "index.js", "bundle-output": bundle, "assets-dest": folder };
  await prepareAssets();
  run(
    process.execPath,
    [EXPO_CLI, "export:embed", ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value])],
    {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    }
  );
  const files = readdirSync(folder, { recursive: true }).map((file) => join(folder, file));
  return { files, code: readFileSync(bundle, "utf8") };
};

const propsFor = (id, task, sample) => {
  const uri = `data:image/jpeg;base64,${readFileSync(join(process.env.SAMPLES, sample), "base64")}`;
  return { names: ["send"], props: { job: { id, task, uri } } };
};

// Runs in the page.
const playNativeSide = (injected) => {
  window.answers = [];
  window.ReactNativeWebView = {
    injectedObjectJson: () => JSON.stringify(injected),
    postMessage: (json) => {
      const { type, data } = JSON.parse(json);
      if (type === "$$native_action" && !("progress" in data.args[0])) window.answers.push(data.args[0]);
    },
  };
};

const sendProps = (page, data) =>
  page.evaluate((detail) => window.dispatchEvent(new CustomEvent("$$dom_event", { detail })), {
    type: "$$props",
    data,
  });

const nextResult = async (page) => {
  const answer = await page.waitForFunction(() => window.answers.shift(), null, { timeout: 240_000, polling: 200 });
  const { error, result } = await answer.jsonValue();
  assert.equal(error, undefined);
  return result;
};

for (const platform of ["ios", "android"]) {
  test(`the engine runs offline from the ${platform} release bundle`, async (t) => {
    const { files, code } = await embed(platform);
    const html = files.find(
      (file) => file.endsWith(".html") && code.includes(basename(file)) && basename(file) !== "index.html"
    );
    assert.equal(basename(dirname(html)), "www.bundle");
    assert.equal(files.filter((file) => basename(file) === "textRecognition.js").length, 1);
    assert.ok(!code.includes("InferenceSession"), "The app's own bundle holds none of the engine");

    const context = await launchPhone(scratchFolder(), { offline: true });
    t.after(() => context.close());
    const [page] = context.pages();
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.message));
    page.on("request", (request) => /^(file|blob|data):/.test(request.url()) || faults.push(request.url()));

    const cutOutProps = propsFor(1, "cutOut", "photos/bottle-24.jpg");
    await page.addInitScript(playNativeSide, { EXPO_DOM_HOST_OS: platform, initialProps: cutOutProps });
    await page.goto(pathToFileURL(html).href);
    const { opaque, middle } = await measureCutOut(page, await nextResult(page));
    assert.ok(opaque > 0.5 && opaque < 0.95 && middle[3] === 255, `${opaque} of the cut-out is opaque`);

    // The bridge repeats props on every render, which must not repeat the job.
    await sendProps(page, cutOutProps);
    await sendProps(page, propsFor(2, "readText", "labels/label-1.jpg"));
    assert.match(await nextResult(page), /Dimethicone.*Phenoxyethanol/s);
    assert.ok(page.workers().length > 0 || availableParallelism() === 1, "Lines are read on other threads");

    await page.addInitScript(() => delete window.Worker);
    await page.reload();
    await nextResult(page);
    await sendProps(page, propsFor(2, "readText", "labels/label-1.jpg"));
    assert.match(await nextResult(page), /Dimethicone.*Phenoxyethanol/s, "A web view without workers still reads");
    assert.deepEqual(faults, []);
  });
}
