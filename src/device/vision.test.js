import { act, render, screen } from "@testing-library/react-native";
import { createVision } from "./vision";
import { KEPT_WARM_MS, LONGEST_SILENCE_MS } from "./vision/client";
import { VisionHost } from "./VisionHost";

// Expo's own bridge runs; only the native view beneath it is replaced.
jest.mock("@expo/dom-webview", () => ({ WebView: "WebView" }));
jest.mock("expo/src/dom/base", () => ({ getBaseURL: () => "www.bundle" }));

let vision;
let injected;

beforeEach(() => {
  jest.useFakeTimers();
  vision = createVision();
  injected = [];
  render(<VisionHost vision={vision} />, { createNodeMock: () => ({ injectJavaScript: (js) => injected.push(js) }) });
});
afterEach(() => jest.useRealTimers());

const webView = () => screen.UNSAFE_queryByType("WebView");
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

const begin = async (task, uri, options) => {
  const job = { outcome: vision[task](uri, options).catch((error) => error) };
  await pass(0);
  return job;
};

const pageSends = (message, view = webView().props) => {
  const data = JSON.stringify({ type: "$$native_action", data: { uid: "1", actionId: "send", args: [message] } });
  return act(async () => void view.onMessage({ nativeEvent: { data } }));
};

test("the web view is mounted on first use, kept for the next job, and dropped when idle", async () => {
  expect(webView()).toBeNull();
  const onProgress = jest.fn();
  const first = await begin("readText", "data:label", { onProgress });
  expect(webView().props.injectedJavaScriptObject.initialProps).toMatchObject({
    names: ["send"],
    props: { job: { task: "readText", uri: "data:label" } },
  });
  await pageSends({ progress: 0.5 });
  await pageSends({ result: "Aqua" });
  expect([await first.outcome, onProgress.mock.calls]).toEqual(["Aqua", [[0.5]]]);

  const second = await begin("cutOut", "data:jar");
  expect(injected.at(-1)).toContain('"uri":"data:jar"');
  await pageSends({ result: null });
  expect(await second.outcome).toBeNull();
  await pass(KEPT_WARM_MS);
  expect(webView()).toBeNull();
});

test("a job waits for the one before it, and never gets a cancelled job's answer", async () => {
  const controller = new AbortController();
  const first = await begin("cutOut", "data:first", { signal: controller.signal });
  const cancelledView = webView().props;
  const second = await begin("cutOut", "data:second");
  expect(injected.join()).not.toContain("data:second");

  await act(async () => controller.abort());
  await pass(0);
  expect(await first.outcome).toMatchObject({ name: "AbortError" });
  await pageSends({ result: "late" }, cancelledView);
  await pageSends({ result: "second" });
  expect(await second.outcome).toBe("second");
});

test.each([
  ["reports an error", () => pageSends({ error: "No memory" })],
  ["falls silent", () => pass(LONGEST_SILENCE_MS)],
  ["is closed by iOS", () => act(async () => webView().props.onContentProcessDidTerminate())],
  ["is closed by Android", () => act(async () => webView().props.onRenderProcessGone())],
])("when the web view %s the job fails, and the next starts afresh", async (_, mishap) => {
  const failed = await begin("cutOut", "data:jar");
  await mishap();
  expect(await failed.outcome).toMatchObject({ key: "vision.failed" });
  expect(webView()).toBeNull();

  const retried = await begin("cutOut", "data:jar");
  await pageSends({ result: "data:png" });
  expect(await retried.outcome).toBe("data:png");
});

test("a slow job lives as long as it reports progress", async () => {
  const job = await begin("readText", "data:label");
  for (const progress of [0.3, 0.6]) {
    await pass(LONGEST_SILENCE_MS - 1);
    await pageSends({ progress });
  }
  await pageSends({ result: "Aqua" });
  expect(await job.outcome).toBe("Aqua");
});
