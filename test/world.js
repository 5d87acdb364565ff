import { randomUUID } from "node:crypto";
import { openDatabase } from "../src/db/database.js";
import { createLocalDevice } from "../src/device/device.local.js";
import { createHttp } from "../src/device/http.js";
import { newProduct } from "../src/rules/product.js";
import { loadFirstScreen } from "../src/store/firstScreen.js";
import { loadPreferences, loadRecords } from "../src/store/launch.js";
import { purchase } from "../src/store/slices/plan.slice.js";
import { createStore } from "../src/store/store.js";
import { write } from "../src/store/write.js";
import { connectInNode } from "./nodeSqlite.js";

export const createClock = (start = new Date(2026, 5, 15, 10)) => {
  let time = +new Date(start);
  return { now: () => time, set: (instant) => (time = +new Date(instant)), advance: (ms) => (time += ms) };
};

/** The real store on real SQLite, with the local device. `relaunch()` opens a new store on the same data. */
export const createWorld = async ({
  paid = false,
  clock = createClock(),
  connection = connectInNode(),
  http = createHttp(),
  newId = randomUUID,
  ...deviceOptions
} = {}) => {
  const device = createLocalDevice({ clock, newId, ...deviceOptions });
  const world = {
    clock,
    device,
    connection,
    http,
    dispatch: (action) => world.store.dispatch(action),
    select: (selector, ...args) => selector(world.store.getState(), ...args),
    /** Launches up to the first screen, and gives the function that lets the database open. */
    beginLaunch: async () => {
      world.store?.stopListening();
      let connect;
      world.db = openDatabase(new Promise((resolve) => (connect = resolve)), { now: clock.now, newId });
      world.store = createStore({ db: world.db, device, http, clock });
      const loading = world.dispatch(loadRecords());
      await world.dispatch(loadPreferences());
      await world.dispatch(loadFirstScreen());
      return () => {
        connect(connection);
        return loading;
      };
    },
    relaunch: async () => (await world.beginLaunch())(),
    put: (type, records) => world.dispatch(write((tx) => tx.put(type, records))),
    addProducts: (list) =>
      world.put(
        "product",
        list.map((fields) =>
          newProduct({ id: newId(), name: "Product", category: "makeup", currency: "USD", ...fields }, clock.now())
        )
      ),
  };
  await world.relaunch();
  if (paid) await world.dispatch(purchase("lifetime"));
  return world;
};
