import { randomUUID } from "node:crypto";
import { openDatabase } from "../src/db/database.js";
import { createLocalDevice } from "../src/device/device.local.js";
import { createHttp } from "../src/device/http.js";
import { newProduct } from "../src/rules/product.js";
import { purchase } from "../src/store/slices/plan.slice.js";
import { openStore } from "../src/store/store.js";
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
    relaunch: async () => {
      world.store?.stopListening();
      world.db = await openDatabase(connection, { now: clock.now, newId });
      world.store = await openStore({ db: world.db, device, http, clock });
    },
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
