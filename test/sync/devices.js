import { randomUUID } from "node:crypto";
import { createHttp } from "../../src/device/http.js";
import { localPicture } from "../../src/device/images.local.js";
import { photoPath } from "../../src/rules/photos.js";
import { TYPE_NAMES } from "../../src/rules/recordTypes.js";
import { newSyncKey } from "../../src/rules/syncKey.js";
import { putOwnerPhotos } from "../../src/store/photoActions.js";
import { selectPhotos } from "../../src/store/slices/photos.slice.js";
import { signInWithKey, turnSyncOn } from "../../src/store/sync/account.js";
import { syncNow } from "../../src/store/sync/run.js";
import { write } from "../../src/store/write.js";
import { dayOf } from "../../src/utils/days.js";
import { startTestServer } from "../server.js";
import { createWorld } from "../world.js";

const SYNC_TABLES = ["syncAccount", "syncCommit", "syncRecord", "syncMedia", "syncSession"];

export const newKey = (newId = randomUUID) => newSyncKey(newId);

/** A real server that accepts sync keys. `snapshot()` gives a function that puts its database back as it is now. */
export const startSyncServer = async ({ env, ...options } = {}) => {
  const server = await startTestServer({ env: { ALLOW_SYNC_KEYS: "1", LOG_LEVEL: "warn", ...env }, ...options });
  const snapshot = async () => {
    const copies = await Promise.all(SYNC_TABLES.map((table) => server.db.selectFrom(table).selectAll().execute()));
    return () =>
      server.db.transaction().execute(async (trx) => {
        for (const [index, table] of SYNC_TABLES.entries()) {
          await trx.deleteFrom(table).execute();
          const rows = copies[index].map((row) =>
            table === "syncMedia" ? { ...row, bytes: Buffer.from(row.bytes) } : row
          );
          if (rows.length > 0) await trx.insertInto(table).values(rows).execute();
        }
      });
  };
  return { ...server, snapshot };
};

/**
 * The real app on a paid plan, signed in with `key` and syncing when there is one. `requests` lists what it has sent.
 * Setting `network` to `(request, send) => reply` puts a fault between it and the server.
 */
export const createSyncDevice = async (server, { key, ...options } = {}) => {
  const client = createHttp();
  const http = {
    request: (request) => {
      world.requests.push(`${request.method ?? "GET"} ${request.url}`);
      const send = () => client.request({ ...request, proxy: false });
      return world.network ? world.network(request, send) : send();
    },
  };
  const world = await createWorld({ paid: true, serverUrl: server.url, http, ...options });
  const { clock, device, dispatch } = world;

  Object.assign(world, {
    requests: [],
    network: null,
    sync: (syncOptions) => dispatch(syncNow(syncOptions)),
    status: () => world.select((state) => state.sync),
    product: (id) => world.select((state) => state.records.product[id]),
    all: (type, where) => world.db.read((tx) => tx.find(type, `${where ?? "true"} ORDER BY id`)),
    live: (type) => world.all(type, "deletedAt IS NULL"),
    addUse: async (productId) => {
      const use = { id: device.newId(), productId, usedAt: clock.now(), day: dayOf(clock.now()), source: "manual" };
      return (await world.put("useLog", [use]))[0];
    },
    addPhoto: async (ownerId, ownerType = "product") => {
      const photo = await device.images.store(localPicture({ mark: device.newId() }));
      await dispatch(
        write((tx) => putOwnerPhotos(tx, ownerType, ownerId, [...world.select(selectPhotos, ownerId), photo]))
      );
      return photo;
    },
    /** Every record, tombstones included, and the bytes of every live photo that is on the device. */
    contents: async () => {
      const contents = { files: {} };
      for (const type of TYPE_NAMES) contents[type] = await world.all(type);
      for (const photo of contents.photo.filter(({ deletedAt }) => deletedAt === null)) {
        const bytes = device.files.contents.get(photoPath(photo));
        if (bytes) contents.files[photo.id] = Buffer.from(bytes).toString("base64");
      }
      return contents;
    },
  });
  if (key) {
    await dispatch(signInWithKey(key));
    await dispatch(turnSyncOn());
  }
  return world;
};

export const LOST = () => Promise.reject(new Error("Network Error"));

/** Syncs each device in turn until a whole round has been nothing but one pull each. */
export const settle = async (...devices) => {
  for (let round = 0; round < 12; round++) {
    let isQuiet = true;
    for (const device of devices) {
      device.requests.length = 0;
      const problem = await device.sync();
      if (problem) throw new Error(`Sync stopped with ${problem}`);
      isQuiet &&= device.requests.length <= 1;
    }
    if (isQuiet) return;
  }
  throw new Error("The devices never stopped exchanging changes");
};
