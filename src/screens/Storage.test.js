import { act, fireEvent, screen } from "@testing-library/react-native";
import { createPhone, fill, press, pressRole, settle, showApp } from "../../test/phone";
import { createWeatherStandIn, failWith, SERVER_URL } from "../../test/weather";
import { loadHeatHistory } from "../store/heatActions";
import { checkHeat, LOCATION_TIMEOUT_MS } from "../store/heatCheck";
import { selectProduct } from "../store/slices/products.slice";
import { saveSettings, selectSettings } from "../store/slices/settings.slice";

const HOUR_MS = 3_600_000;
const OPENED = { openedAt: "2026-06-01" };
const PRODUCTS = [
  { id: "lip", name: "Lipstick", storage: "Car", ...OPENED },
  { id: "sun", name: "Sun Fluid", category: "sunscreen", storage: "Car", ...OPENED },
  { id: "spare", name: "Spare Balm", storage: "Car" },
  { id: "cream", name: "Cream", storage: "Bathroom", ...OPENED },
  { id: "serum", name: "Serum", storage: "Skincare drawer", ...OPENED },
];

const setUp = async ({ answer = { tempC: 34 }, heatCheck = true, serverUrl = SERVER_URL } = {}) => {
  const server = createWeatherStandIn(answer);
  const world = await createPhone({ http: server.http, serverUrl });
  await world.addProducts(PRODUCTS);
  await world.dispatch(saveSettings({ heatCheck, temperatureUnit: "celsius" }));
  return Object.assign(world, { server, storageOf: (id) => world.select(selectProduct, id).storage });
};

const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const hint = () => screen.queryByRole("button", { name: /^Heat hint/ });

afterEach(() => jest.useRealTimers());

test("the hint leads to Storage, where a move clears it and Undo brings it back", async () => {
  const world = await setUp();
  await showApp(world);
  await press("Heat hint: 34 °C nearby, 3 opened products in Car and Bathroom");
  await see("Sun Fluid · Lipstick");
  await see(/^Estimate: .* about 56 °C in an hour/);
  await see("1 unopened product is kept here.");

  await press("Move 1 from Bathroom", /^Skincare drawer/);
  await see("Moved 1 product to Skincare drawer");
  expect(screen.getAllByText("Too warm")).toHaveLength(1);
  await press("Undo");
  await settle(world);
  expect(screen.getAllByText("Too warm")).toHaveLength(2);
});

test("Not today hides the hint", async () => {
  await showApp(await setUp());
  await screen.findByRole("button", { name: /^Heat hint/ });
  await press("Not today");
  expect(hint()).toBeNull();
});

test("a cool morning after a hot day gets a note in the past tense, not the hint", async () => {
  const world = await setUp();
  const recentHighAt = new Date(world.clock.now() - 18 * HOUR_MS).toISOString();
  world.server.answer = { tempC: 29.9, recentHighC: 41, recentHighAt };
  await showApp(world);
  await see(/^It reached 41 °C nearby yesterday at 4:00\sPM$/);
  expect(hint()).toBeNull();
});

test("Detail has the hint and the history, and can move the product", async () => {
  const world = await setUp();
  await showApp(world, "Product", { id: "sun" });
  await see(/^This is in Car\. Move it/);
  await pressRole("tab", "Safety");
  await see(/^It reached 30 °C nearby on 1 of 1 checked day/);
  await see("Days that weren't checked are unknown.");

  await press("Move");
  await fill("New or existing place", "Fridge");
  await press("Move there");
  await see("Moved 1 product to Fridge");
  expect(hint()).toBeNull();
});

describe("a failed check says so, shows no hint and leaves the switch on", () => {
  const expectFailure = async (world, why) => {
    await see(why);
    await see("Couldn't check");
    expect(screen.queryByText("Too warm")).toBeNull();
    expect(world.select(selectSettings).heatCheck).toBe(true);
  };

  test.each([
    ["down or slow", { answer: failWith() }, /didn't answer/],
    ["talking nonsense", { answer: { tempC: "hot" } }, /wasn't a temperature/],
    ["behind the times", { answer: { tempC: 40, observedAt: "2020-01-01T00:00:00Z" } }, /three hours old/],
    ["not set", { serverUrl: null }, /No server address/],
  ])("with a server that is %s", async (_, options, why) => {
    const world = await setUp(options);
    await showApp(world, "Storage");
    await expectFailure(world, why);
  });

  test("with a location that hangs, until a retry works", async () => {
    const world = await setUp();
    jest.spyOn(world.device.location, "getPosition").mockReturnValueOnce(new Promise(() => {}));
    jest.useFakeTimers();
    await Promise.all([world.dispatch(checkHeat()), jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS + 1)]);
    jest.useRealTimers();
    await showApp(world, "Storage");
    await expectFailure(world, /location wasn't found/);
    await press("Check again");
    await see("34 °C");
  });
});

test("location withdrawn since turns the check off, and the Collection says so", async () => {
  const world = await setUp();
  world.device.location.granted = false;
  await showApp(world);
  await press(/^Location was denied/);
  await see(/Allow approximate location/);
  expect(world.select(selectSettings).heatCheck).toBe(false);
});

test("the switch explains first, and stays off when location is denied", async () => {
  const world = await setUp({ heatCheck: false });
  const request = jest.spyOn(world.device.location, "requestPermission").mockResolvedValueOnce(false);
  await showApp(world, "Settings");
  await pressRole("switch", "Heat check");
  await see(/rounded to about 11 km/);
  expect(request).not.toHaveBeenCalled();
  await press("Turn on");
  await see(/Allow approximate location/);
  expect(screen.getByRole("switch", { name: "Heat check" })).not.toBeChecked();

  await pressRole("switch", "Heat check");
  await press("Turn on");
  await see("The heat check is on");
  expect(screen.getByRole("switch", { name: "Heat check" })).toBeChecked();
  await pressRole("radio", "Fahrenheit (°F)");
  await see(/86 °F or more/);
});

test("the server's address is checked before it is saved, and tried after", async () => {
  const world = await setUp({ heatCheck: false, answer: { ok: true } });
  await showApp(world, "Settings");
  await press(/^Server address/);
  await fill("Server address", "example.com");
  await press("Save");
  await see(/starts with https/);
  await fill("Server address", "https://example.com/");
  await press("Save");
  await see("Saved. The server answered.");
  expect(world.select(selectSettings).serverUrl).toBe("https://example.com");
});

test("a typed temperature gives the advice with no location, request or history", async () => {
  const world = await setUp({ heatCheck: false });
  await showApp(world, "Storage");
  await press("Check a temperature by hand");
  await fill("Temperature in °C", "95");
  await press("Check");
  await see("Enter a temperature from -90 °C to 60 °C");
  await fill("Temperature in °C", "30");
  await press("Check");
  expect(await screen.findAllByText("Too warm")).toHaveLength(2);
  expect([world.server.requests, await act(() => world.dispatch(loadHeatHistory("sun")))]).toEqual([[], []]);
  await press("Clear typed temperature");
  expect(screen.queryByText("Too warm")).toBeNull();
});

test("a place can be renamed, with Undo, and asks before a rename merges it", async () => {
  const world = await setUp({ heatCheck: false });
  await showApp(world, "Place", { name: "Car" });
  await press("Rename");
  await fill("Place name", "Blue car");
  await press("Save");
  await screen.findByRole("heading", { name: "Blue car" });
  await press("Undo");
  await screen.findByRole("heading", { name: "Car" });

  await press("Rename");
  await fill("Place name", "bathroom");
  await press("Save");
  await see("Merge with Bathroom?");
  await act(async () => void fireEvent.press(screen.getAllByRole("button", { name: "Merge" }).at(-1)));
  await see("4 products");
  expect(world.storageOf("spare")).toBe("Bathroom");
});

test("calling a place a bathroom offers the check, once", async () => {
  const world = await setUp({ heatCheck: false });
  await showApp(world, "Place", { name: "Skincare drawer" });
  await pressRole("radio", "Bathroom");
  await see("Watch for heat in Skincare drawer?");
  await press("Not now");
  await pressRole("radio", "Car");
  await settle(world);
  expect(screen.getByRole("radio", { name: "Car" })).toBeChecked();
  expect(screen.queryByText(/^Watch for heat/)).toBeNull();
});
