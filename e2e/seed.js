// Puts an invented collection into a browser from outside, so that the app needs no way in for tests.
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { inventCollection } from "../src/rules/invented/collection.js";
import { drawPackshot } from "../src/rules/invented/packshot.js";
import { storeInvented } from "../src/store/demo.js";
import { FIRST_SCREEN_PATH } from "../src/store/firstScreen.js";
import { groupBy } from "../src/utils/collections.js";
import { connectInNode } from "../test/nodeSqlite.js";
import { scratchFolder } from "../test/scratch.js";
import { createClock, createWorld } from "../test/world.js";
import { openApp } from "./harness.js";

const SIZES = {
  showcase: {},
  usual: { products: 400, uses: 11_000, favouriteUses: 2000 },
  large: { products: 4000, uses: 110_000, favouriteUses: 2000 },
};

const SPACE = "collection";
const DISTINCT_PICTURES = 150;

// Past a point, products of one type share a drawing. Each still gets files of its own.
const createPainter = () => {
  const byType = new Map();
  let drawn = 0;
  return (product, side) => {
    if (drawn++ < DISTINCT_PICTURES || !byType.has(product.type)) byType.set(product.type, drawPackshot(product, side));
    return byType.get(product.type);
  };
};

// Runs in the page. expo-sqlite keeps a database in a pool file, after a header that starts with its name.
const fillStorage = async ({ space, parts, stalePath }) => {
  const HEADER_BYTES = 4096;
  const AT_ONCE = 16;
  const root = await navigator.storage.getDirectory();
  const blob = await (await fetch("/seed/bytes")).blob();
  const [database, ...files] = parts.map(({ start, end, paths }) => ({ paths, content: blob.slice(start, end) }));

  const fill = async (handle, content) => {
    const stream = await handle.createWritable();
    await stream.write(content);
    await stream.close();
  };

  const replaceDatabase = async () => {
    for await (const handle of (await root.getDirectoryHandle("expo-sqlite")).values()) {
      const header = await (await handle.getFile()).slice(0, HEADER_BYTES).arrayBuffer();
      if (new TextDecoder().decode(header).includes(`${space}.db\0`))
        return fill(handle, new Blob([header, database.content]));
    }
    throw new Error("The app made no database to replace.");
  };

  // The worker of the page before this one takes a moment to let go of the file.
  for (let tries = 1; ; tries++) {
    const error = await replaceDatabase().catch((caught) => caught);
    if (!error) break;
    if (tries === 100) throw error;
    await new Promise((resolve) => setTimeout(resolve, 100));
  }

  const folders = {};
  const folderAt = async (names) => {
    if (names.length === 0) return root;
    const create = (parent) => parent.getDirectoryHandle(names.at(-1), { create: true });
    return (folders[names] ??= folderAt(names.slice(0, -1)).then(create));
  };
  await (await folderAt([space])).removeEntry(stalePath).catch(() => {});
  const waiting = files.flatMap(({ paths, content }) => paths.map((path) => [[space, ...path.split("/")], content]));
  const writeWaiting = async () => {
    while (waiting.length > 0) {
      const [names, content] = waiting.pop();
      const folder = await folderAt(names.slice(0, -1));
      await fill(await folder.getFileHandle(names.at(-1), { create: true }), content);
    }
  };
  await Promise.all(Array.from({ length: AT_ONCE }, writeWaiting));
};

const buildInNode = async (collection, now, prepare) => {
  const file = join(scratchFolder(), "seed.db");
  const world = await createWorld({ paid: true, clock: createClock(now), connection: connectInNode(file) });
  await world.dispatch(storeInvented(collection, createPainter()));
  await prepare?.(world, collection);
  await world.db.close();
  const sameBytes = groupBy(world.device.files.contents, ([, bytes]) => Buffer.from(bytes).toString("latin1"));
  return [
    { bytes: await readFile(file), paths: [] },
    ...[...sameBytes.values()].map((files) => ({ bytes: files[0][1], paths: files.map(([path]) => path) })),
  ];
};

const install = async ({ page, goto }, contents) => {
  let end = 0;
  const parts = contents.map(({ bytes, paths }) => ({ paths, start: end, end: (end += bytes.length) }));
  await goto("/");
  await page.route("**/seed/page", (route) => route.fulfill({ contentType: "text/html", body: "<title>Seed</title>" }));
  await page.route("**/seed/bytes", (route) =>
    route.fulfill({ body: Buffer.concat(contents.map(({ bytes }) => bytes)) })
  );
  await goto("/seed/page");
  await page.evaluate(fillStorage, { space: SPACE, parts, stalePath: FIRST_SCREEN_PATH });
  await page.unrouteAll();
};

/**
 * `openApp` on the paid plan with an invented collection, which is also at `app.collection`. `size` is a name in SIZES
 * or options for `inventCollection`. `prepare(world, collection)` can change the data first. `path` may be a function
 * of the collection.
 */
export const openSeeded = async (t, { size = "showcase", seed, prepare, path, before, ...options } = {}) => {
  const now = +new Date(options.now ?? Date.now());
  const collection = inventCollection({ seed, now, ...(typeof size === "string" ? SIZES[size] : size) });
  const contents = await buildInNode(collection, now, prepare);
  const app = await openApp(t, {
    paid: true,
    ...options,
    path: typeof path === "function" ? path(collection) : path,
    before: async (opened) => {
      await install(opened, contents);
      await before?.(opened);
    },
  });
  return Object.assign(app, { collection });
};
