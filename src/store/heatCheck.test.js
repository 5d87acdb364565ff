import { createWeatherStandIn, failWith, SERVER_URL } from "../../test/weather.js";
import { createWorld } from "../../test/world.js";
import { dayOf } from "../utils/days.js";
import { breathe } from "../utils/tasks.js";
import { claimHeatOffer, hideHintToday, loadHeatHistory, turnOffHeatCheck, turnOnHeatCheck } from "./heatActions.js";
import { checkHeat, LOCATION_TIMEOUT_MS, refreshHeat } from "./heatCheck.js";
import { moveToPlace, renamePlace, setPlaceKind } from "./placeActions.js";
import { deleteProducts, markOpened, purgeProducts } from "./productActions.js";
import { appResumed, refreshToday } from "./slices/app.slice.js";
import { selectIsHintHidden, selectNoReadingReason, selectWeather } from "./slices/heat.slice.js";
import { saveSettings, selectSettings } from "./slices/settings.slice.js";
import { watchHeat } from "./watchers/heat.js";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const IN_CAR = { id: "car", storage: "Car", openedAt: "2026-06-01" };

const setUp = async ({ products = [IN_CAR], answer = { tempC: 34 }, on = true } = {}) => {
  const server = createWeatherStandIn(answer);
  const world = await createWorld({ http: server.http, serverUrl: SERVER_URL });
  await world.addProducts(products);
  if (on) await world.dispatch(turnOnHeatCheck());
  return Object.assign(world, {
    server,
    level: () => world.select(selectWeather, world.clock.now()).level,
    reason: () => world.select(selectNoReadingReason),
    history: (id = "car") => world.dispatch(loadHeatHistory(id)),
    ago: (hours) => new Date(world.clock.now() - hours * HOUR_MS).toISOString(),
  });
};

const until = async (condition) => {
  while (!condition()) await breathe();
};

afterEach(() => jest.useRealTimers());

test("sends a rounded position and no token, with a timeout", async () => {
  const world = await setUp();
  world.device.location.position = { lat: 33.44838, lon: -112.07404 };
  await world.dispatch(checkHeat());
  const [{ params, headers, timeout }] = world.server.requests;
  expect(params).toEqual({ lat: 33.4, lon: -112.1 });
  expect(headers.has("authorization")).toBe(false);
  expect(timeout).toBeGreaterThan(0);
  expect(world.level()).toBe("hot");
});

test.each([
  ["the check is off", { on: false }, "off"],
  ["the product is unopened", { products: [{ storage: "Car" }] }, "nothingToCheck"],
  ["the product is archived", { products: [{ ...IN_CAR, status: "archived" }] }, "nothingToCheck"],
  ["the place is a skincare drawer", { products: [{ ...IN_CAR, storage: "Skincare drawer" }] }, "nothingToCheck"],
])("neither locates nor asks when %s", async (_, options, reason) => {
  const world = await setUp(options);
  const getPosition = jest.spyOn(world.device.location, "getPosition");
  await world.dispatch(refreshHeat());
  await world.dispatch(checkHeat());
  expect(getPosition).not.toHaveBeenCalled();
  expect(world.server.requests).toEqual([]);
  expect(world.reason()).toBe(reason);
});

test("asks at most every 30 minutes, across launches and overlapping calls", async () => {
  const world = await setUp();
  await Promise.all([world.dispatch(refreshHeat()), world.dispatch(refreshHeat())]);
  world.clock.advance(29 * MINUTE_MS);
  await world.relaunch();
  await world.dispatch(refreshHeat());
  expect([world.server.requests.length, world.level()]).toEqual([1, "hot"]);
  world.clock.advance(MINUTE_MS);
  await world.dispatch(refreshHeat());
  expect(world.server.requests).toHaveLength(2);
});

test.each([
  ["is down", failWith(), "server"],
  ["breaks", failWith(500), "server"],
  ["has no station", failWith(404), "noStation"],
  ["answers nonsense", "<html>", "answer"],
  ["has an old reading", { tempC: 40, observedAt: "2020-01-01T00:00:00Z" }, "stale"],
])("a server that %s takes the hint away and leaves the switch on", async (_, answer, reason) => {
  const world = await setUp();
  await world.dispatch(checkHeat());
  world.server.answer = answer;
  await world.dispatch(checkHeat());
  expect([world.level(), world.reason(), world.select(selectSettings).heatCheck]).toEqual([null, reason, true]);

  world.server.answer = { tempC: 31 };
  await world.relaunch();
  await world.dispatch(refreshHeat());
  expect(world.level()).toBe("hot");
});

test("a location that hangs times out", async () => {
  const world = await setUp();
  world.device.location.getPosition = () => new Promise(() => {});
  jest.useFakeTimers();
  await Promise.all([world.dispatch(checkHeat()), jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS + 1)]);
  expect([world.reason(), world.select(selectSettings).heatCheck]).toEqual(["location", true]);
});

test("denied location keeps or turns the switch off, and says why after a relaunch too", async () => {
  const world = await setUp();
  await world.dispatch(checkHeat());
  world.device.location.granted = false;
  await world.dispatch(checkHeat());
  await world.relaunch();
  expect([world.level(), world.reason()]).toEqual([null, "denied"]);
  expect(await world.dispatch(turnOnHeatCheck())).toBe(false);
  expect(world.select(selectSettings).heatCheck).toBe(false);
});

test("an answer that arrives after switching off is dropped", async () => {
  const world = await setUp();
  world.server.answer = async () => {
    await world.dispatch(turnOffHeatCheck());
    return { tempC: 40 };
  };
  await world.dispatch(checkHeat());
  expect([world.reason(), await world.history()]).toEqual(["off", []]);
});

test("a reading goes stale while the app stays open", async () => {
  const world = await setUp();
  await world.dispatch(checkHeat());
  world.clock.advance(3 * HOUR_MS + 1);
  expect([world.level(), world.reason()]).toEqual([null, "stale"]);
});

test("the watcher checks when a product first qualifies, on return, and for a new server", async () => {
  const world = await setUp({ products: [{ id: "car", storage: "Car" }] });
  watchHeat(world.store.listen);
  await world.dispatch(markOpened(["car"]));
  await until(() => world.level() === "hot");
  world.server.answer = { tempC: 20 };
  world.clock.advance(HOUR_MS);
  world.dispatch(appResumed({}));
  await until(() => world.level() === null);
  world.server.answer = { tempC: 33 };
  await world.dispatch(saveSettings({ serverUrl: "http://localhost:4000" }));
  await until(() => world.level() === "hot");
  expect(world.server.requests.map(({ baseURL }) => baseURL)).toEqual([
    SERVER_URL,
    SERVER_URL,
    "http://localhost:4000",
  ]);
});

test("Not today lasts until tomorrow", async () => {
  const world = await setUp();
  await world.dispatch(hideHintToday());
  await world.relaunch();
  expect(world.select(selectIsHintHidden)).toBe(true);
  world.clock.advance(24 * HOUR_MS);
  world.dispatch(refreshToday());
  expect(world.select(selectIsHintHidden)).toBe(false);
});

test("the offer comes once, for a warm place", async () => {
  const world = await setUp({ on: false });
  const offers = [];
  for (const place of [null, "Drawer", "Baño", "Car"]) offers.push(await world.dispatch(claimHeatOffer(place)));
  expect(offers).toEqual([false, false, true, false]);
});

describe("history", () => {
  test("keeps each day's highest reading, and yesterday's high under yesterday", async () => {
    const world = await setUp();
    world.clock.advance(48 * HOUR_MS);
    for (const tempC of [27, 33, 31]) {
      world.server.answer = { tempC, observedAt: world.ago(0), recentHighC: 41, recentHighAt: world.ago(18) };
      await world.dispatch(checkHeat());
    }
    expect(await world.history()).toEqual([
      { day: dayOf(world.ago(0)), tempC: 33, place: "Car" },
      { day: dayOf(world.ago(18)), tempC: 41, place: "Car" },
    ]);
  });

  test("leaves out readings from before a product arrived, though a rename is no arrival", async () => {
    const products = [IN_CAR, { ...IN_CAR, id: "late", storage: "Desk" }, { ...IN_CAR, id: "cool", storage: "Desk" }];
    const world = await setUp({ products });
    world.clock.advance(2 * HOUR_MS);
    await world.dispatch(moveToPlace(["late"], "car"));
    await world.dispatch(renamePlace("Car", "Blue car"));
    world.server.answer = { tempC: 35, observedAt: world.ago(1) };
    await world.dispatch(checkHeat());
    expect(await world.history()).toMatchObject([{ tempC: 35, place: "Blue car" }]);
    expect([await world.history("late"), await world.history("cool")]).toEqual([[], []]);
  });

  test("follows a corrected kind, and goes with a purged product", async () => {
    const world = await setUp({ products: [{ ...IN_CAR, storage: "Toyota" }] });
    await world.dispatch(setPlaceKind("Toyota", "car"));
    await world.dispatch(checkHeat());
    expect(await world.history()).toHaveLength(1);
    await world.dispatch(deleteProducts(["car"]));
    await world.dispatch(purgeProducts(["car"]));
    expect(await world.history()).toEqual([]);
  });
});
