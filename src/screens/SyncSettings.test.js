import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createPhone, fill, press, pressRole, showApp } from "../../test/phone";

const PROVIDER = Platform.OS === "ios" ? "apple" : "google";

/** The screens' side only: test/sync runs the same thunks against the real server. */
const openSettings = async (options) => {
  const answers = {
    "POST /sync/session": () => ({ account: "first", token: "session" }),
    "DELETE /sync/session": () => "",
    "DELETE /sync/data": () => "",
    "GET /sync/pull": () => ({ records: [], cursor: "1", more: false }),
    "POST /sync/push": ({ records }) => ({
      results: records.map(() => ({ status: "refused", reason: "unknownType" })),
      cursor: "1",
    }),
  };
  const sent = [];
  const request = async ({ method = "GET", url, data, headers }) => {
    sent.push(`${method} ${url} ${headers?.Authorization}`);
    return { data: answers[`${method} ${url}`](data) };
  };
  const world = await createPhone({ paid: true, serverUrl: "https://example.com", http: { request }, ...options });
  world.device.identity.setPlatform(PROVIDER, "identity-token");
  await showApp(world, "Settings");
  return { world, answers, sent };
};

const signIn = async () => {
  if (PROVIDER === "google") return press("Sign in with Google");
  const button = await screen.findByTestId("appleSignIn");
  await act(async () => void fireEvent(button, "buttonPress"));
};

const syncSwitch = () => screen.getByRole("switch", { name: "Sync" });

const startSyncing = async () => {
  await signIn();
  await screen.findByText("Sign out");
  await pressRole("switch", "Sync");
  await press("Sync now");
  await screen.findByText(/^Last synced today/);
};

test("the switch is disabled with an explanation until the platform's sign-in", async () => {
  const { sent } = await openSettings();
  expect(await screen.findByText("Sign in to turn sync on.")).toBeOnTheScreen();
  expect(syncSwitch()).toBeDisabled();
  await startSyncing();
  expect(syncSwitch()).toBeChecked();
  expect(sent).toEqual(
    expect.arrayContaining(["POST /sync/session Bearer identity-token", "GET /sync/pull Bearer session"])
  );
});

test("on the free plan, signing in offers the upgrade and sends nothing", async () => {
  const { world, sent } = await openSettings({ paid: false });
  await press(/^Create a sync key/);
  expect(world.select((state) => state.plan.offerReason)).toBe("sync");
  expect(sent.filter((line) => line.includes("/sync"))).toEqual([]);
});

test("a mistyped key is explained at its field", async () => {
  await openSettings();
  await press(/^Enter a sync key/);
  await fill("Sync key", "ABCD-1234");
  await press("Sign in");
  expect(await screen.findByText(/That isn't a sync key/)).toBeOnTheScreen();
});

test("a refused change is listed by its product", async () => {
  const { world } = await openSettings();
  await act(() => world.addProducts([{ name: "Cloud Blush" }]));
  await startSyncing();
  expect(await screen.findByText("Product (Cloud Blush): the server needs an update to store it.")).toBeOnTheScreen();
});

test("an ended sign-in disables the switch, and another account must be agreed to", async () => {
  const { answers } = await openSettings();
  await startSyncing();
  const pull = answers["GET /sync/pull"];
  answers["GET /sync/pull"] = () => {
    throw { response: { status: 401 } };
  };
  await press("Sync now");
  expect(await screen.findByText(/Your sign-in has ended/)).toBeOnTheScreen();
  expect(syncSwitch()).toBeDisabled();

  answers["GET /sync/pull"] = pull;
  answers["POST /sync/session"] = () => ({ account: "second", token: "other" });
  await signIn();
  expect(await screen.findByText(/synced with another account/)).toBeOnTheScreen();
  expect(syncSwitch()).not.toBeChecked();
  await press("Use this account", "Upload");
  await screen.findByText("Sync now");
  expect(syncSwitch()).toBeChecked();
});
