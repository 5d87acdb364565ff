import fc from "fast-check";
import { createNoticeBackend, SERVER_URL } from "../../test/noticeBackend.js";
import { createWorld } from "../../test/world.js";
import { createNoticeMatcher, searchableProduct } from "../rules/noticeMatch.js";
import { searchableNotice } from "../rules/noticeText.js";
import { checkNotices } from "./noticeCheck.js";
import { cacheNotices, markNoticesSeen, matchNotices } from "./noticeMatching.js";
import { archiveProducts, deleteProducts, purgeProducts, updateProduct } from "./productActions.js";
import { lookUpBarcode } from "./services/lookupApi.js";
import { appResumed } from "./slices/app.slice.js";
import { selectNoticeMatches, selectNotices, selectUnseenNoticeCount } from "./slices/notices.slice.js";
import { selectAll } from "./slices/records.slice.js";
import { saveSettings } from "./slices/settings.slice.js";
import { watchNotices } from "./watchers/notices.js";

const DAY_MS = 86_400_000;
const MIST = { brand: "Solaire", name: "Aqua Veil Mist" };
const notice = (sourceId, title) => ({ sourceId, title, reason: "Benzene", reportDate: "2025-03-12" });
const RECALL = notice("D-1", "Solaire Aqua Veil mist, UPC 0 12345 67890 5");

const start = async (options = { notices: [RECALL] }) => {
  const backend = createNoticeBackend(options);
  const world = await createWorld({ http: backend.http, serverUrl: SERVER_URL });
  return Object.assign(world, {
    backend,
    check: () => world.dispatch(checkNotices()),
    state: () => world.select(selectNotices),
    matched: () => world.select(selectNoticeMatches).map(({ sourceId }) => sourceId),
    until: (condition) => new Promise((resolve) => world.store.subscribe(() => condition(world.state()) && resolve())),
  });
};

describe("checking", () => {
  test("fetches every page, sends only a cursor, and matches on the device", async () => {
    const world = await start({ notices: [notice("D-0", "Tablets"), RECALL], pageSize: 1 });
    const [product] = await world.addProducts([MIST]);
    await world.check();
    expect(world.backend.requests).toEqual(["", "1"].map((since) => ({ url: "/notices", since })));
    expect(world.state()).toMatchObject({ total: 2, checkedAt: world.clock.now(), check: "idle" });
    expect(world.state().matches).toMatchObject([{ ...RECALL, productId: product.id, basis: "brand", seen: false }]);
  });

  test("asks once a day, across launches, and only for what is new", async () => {
    const world = await start();
    await Promise.all([world.check(), world.check()]);
    await world.relaunch();
    await world.check();
    expect(world.backend.requests).toHaveLength(1);
    world.clock.advance(DAY_MS);
    await world.check();
    expect(world.backend.requests.map(({ since }) => since)).toEqual(["", "1"]);
  });

  test("offline keeps the cache and its date", async () => {
    const world = await start();
    await world.addProducts([MIST]);
    await world.check();
    const checkedAt = world.clock.now();
    world.backend.online = false;
    world.clock.advance(3 * DAY_MS);
    await world.relaunch();
    await world.check();
    expect(world.state()).toMatchObject({ checkedAt, check: "unreachable" });
    expect(world.matched()).toEqual(["D-1"]);
  });

  test("a server with no notices is not a check", async () => {
    const world = await start({ notices: [] });
    await world.check();
    expect(world.state()).toMatchObject({ checkedAt: null, check: "empty" });
    world.backend.notices = [RECALL];
    await world.check();
    expect(world.state()).toMatchObject({ checkedAt: world.clock.now(), check: "idle" });
  });

  test.each([
    ["a sign-in page", "<html>"],
    ["a broken notice", { items: [{ sourceId: "x" }], cursor: "1", total: 1 }],
    ["pages that never end", { items: [], cursor: "", hasMore: true, total: 1 }],
  ])("%s is not a check", async (_, answer) => {
    const world = await start();
    world.backend.intercept = () => answer;
    await world.check();
    expect(world.state()).toMatchObject({ checkedAt: null, check: "unreachable" });
  });

  test("a download that is cut off shows what came and resumes there", async () => {
    const world = await start({ notices: [RECALL, notice("D-2", "Solaire Aqua Veil")], pageSize: 1 });
    await world.addProducts([MIST]);
    world.backend.intercept = ({ since }) => (since ? Promise.reject(new Error("timeout")) : null);
    await world.check();
    expect([world.state().checkedAt, world.matched()]).toEqual([null, ["D-1"]]);
    world.backend.intercept = null;
    await world.check();
    expect(world.backend.requests.map(({ since }) => since)).toEqual(["", "1", "1"]);
    expect(world.matched()).toEqual(["D-1", "D-2"]);
  });

  test("another server is read from its start", async () => {
    const world = await start();
    await world.check();
    await world.dispatch(saveSettings({ serverUrl: "http://localhost:3000" }));
    world.clock.advance(DAY_MS);
    await world.check();
    expect(world.backend.requests.map(({ since }) => since)).toEqual(["", ""]);
  });

  test("a database that cannot be written is a failure, not an all-clear", async () => {
    const world = await start();
    await world.connection.execAsync("PRAGMA query_only = ON");
    await world.check();
    expect(world.state()).toMatchObject({ checkedAt: null, check: "failed" });
  });
});

describe("matches", () => {
  test("follow the collection with no further request", async () => {
    const world = await start();
    watchNotices(world.store.listen);
    const checked = world.until(({ checkedAt }) => checkedAt);
    world.dispatch(appResumed({ launch: true }));
    await checked;
    const found = world.until(({ matches }) => matches.length === 1);
    const [{ id }] = await world.addProducts([{ barcode: "0012345678905" }]);
    await found;
    const gone = world.until(({ matches }) => matches.length === 0);
    await world.dispatch(updateProduct(id, { barcode: null }));
    await gone;
    expect(world.backend.requests).toHaveLength(1);
  });

  test("stay seen through an edit, a reworded notice and a relaunch", async () => {
    const world = await start();
    const [{ id }] = await world.addProducts([MIST]);
    await world.check();
    expect(world.select(selectUnseenNoticeCount)).toBe(1);
    await world.dispatch(markNoticesSeen(world.state().matches));
    await world.dispatch(updateProduct(id, { name: "Aqua Veil" }));
    await world.dispatch(cacheNotices([{ ...RECALL, reason: "Mould" }]));
    await world.relaunch();
    await world.check();
    expect(world.state().matches).toMatchObject([{ reason: "Mould", seen: true }]);
    expect(world.select(selectUnseenNoticeCount)).toBe(0);
  });

  test("leave the list with an archived product, and the device with a purged one", async () => {
    const world = await start();
    const [{ id }] = await world.addProducts([MIST]);
    await world.check();
    await world.dispatch(archiveProducts([id], "finished"));
    expect([world.matched(), world.state().matches.length]).toEqual([[], 1]);
    await world.dispatch(deleteProducts([id]));
    await world.dispatch(purgeProducts([id]));
    await world.dispatch(matchNotices());
    expect(world.state().matches).toEqual([]);
    expect(await world.db.read((tx) => tx.all("SELECT * FROM noticeProduct"))).toEqual([]);
  });

  test("equal a comparison from scratch after any sequence of changes", async () => {
    const name = fc.constantFrom("Aqua Veil", "Figue Noire", "Cream", "Barrier Cream");
    const brand = fc.constantFrom("Solaire", "Calma", null);
    const step = fc.record({ kind: fc.constantFrom("product", "notice", "match"), slot: fc.nat(4), name, brand });
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 16 }), async (steps) => {
        const world = await start();
        const notices = new Map();
        const running = [];
        for (const { kind, slot, ...fields } of steps) {
          if (kind === "product") await world.addProducts([{ id: `p${slot}`, ...fields }]);
          if (kind === "match") running.push(world.dispatch(matchNotices()));
          if (kind === "notice") {
            notices.set(slot, notice(`n${slot}`, `${fields.brand ?? ""} ${fields.name}`));
            await world.dispatch(cacheNotices([notices.get(slot)]));
          }
        }
        expect(await Promise.all([...running, world.dispatch(matchNotices())])).not.toContain(false);
        const { match } = createNoticeMatcher(world.select(selectAll.product).map(searchableProduct));
        const expected = [...notices.values()].flatMap((item) =>
          match(searchableNotice(item)).map(([productId, basis]) => `${productId} ${item.sourceId} ${basis}`)
        );
        expect(
          world
            .state()
            .matches.map(({ id, basis }) => `${id} ${basis}`)
            .sort()
        ).toEqual(expected.sort());
      }),
      { numRuns: 60 }
    );
  });
});

describe("looking up a barcode", () => {
  const barcode = "3600523000000";

  test("a hit keeps only the fields that the form accepts", async () => {
    const answer = { name: "Hydrating Cream", brand: null, category: "toys", id: "x", credit: "A source" };
    const world = await start({ products: { [barcode]: answer } });
    expect(await world.dispatch(lookUpBarcode(barcode))).toEqual({
      outcome: "found",
      fields: { barcode, name: "Hydrating Cream", credit: "A source" },
    });
  });

  test("a miss and no network both keep the code", async () => {
    const world = await start();
    expect(await world.dispatch(lookUpBarcode(barcode))).toEqual({ outcome: "unknown", fields: { barcode } });
    world.backend.online = false;
    expect(await world.dispatch(lookUpBarcode(barcode))).toEqual({ outcome: "unreachable", fields: { barcode } });
  });
});
