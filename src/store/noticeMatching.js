// Keeps the stored matches in step with the collection and the cached notices. Only what changed is compared, in
// slices that let the interface paint, and work that is interrupted resumes from the database.
import { createNoticeMatcher, searchableProduct } from "../rules/noticeMatch.js";
import { searchableNotice } from "../rules/noticeText.js";
import { chunksOf, oncePer } from "../utils/collections.js";
import { breathe, createQueue } from "../utils/tasks.js";
import { noticesChanged } from "./slices/notices.slice.js";

const SLICE = 400;
const NOTICES_PER_PAGE = 4000;
// With few keys SQLite rules out nearly every notice faster than it could hand them over.
const MAX_FILTER_KEYS = 8;

const queueOf = oncePer(createQueue);

const mapInSlices = async (items, transform) => {
  const slices = [];
  for (const slice of chunksOf(items, SLICE)) {
    slices.push(slice.map(transform));
    await breathe();
  }
  return slices.flat();
};

/** Compares products with the notices in a range of positions, and hands each page's matches to `onPage`. */
const compare = async (db, products, { after, upTo, sift }, onPage) => {
  if (after >= upTo) return;
  const { match, keys } = createNoticeMatcher(await mapInSlices(products, searchableProduct));
  const query = { upTo, limit: NOTICES_PER_PAGE, keys: sift && keys.length <= MAX_FILTER_KEYS ? keys : null };
  const pageAfter = (position) => db.read((tx) => db.notices.noticesToCompare(tx, { ...query, after: position }));
  const matchesOf = (notice) => match(notice).map(([productId, basis]) => [productId, notice.sourceId, basis]);
  let page = await pageAfter(after);
  while (page.length > 0) {
    const [next, matches] = await Promise.all([pageAfter(page.at(-1).position), mapInSlices(page, matchesOf)]);
    await onPage(matches.flat(), page);
    page = next;
  }
};

const compareChangedProducts = async (db, { compared }) => {
  const products = await db.read((tx) => db.notices.productsToCompare(tx, { changedOnly: true }));
  if (products.length === 0) return;
  const pages = [];
  await compare(db, products, { after: 0, upTo: compared, sift: true }, (matches) => pages.push(matches));
  await db.write((tx) => db.notices.saveProductMatches(tx, products, compared, pages.flat()));
};

const compareNewNotices = async (db, { compared, last }) => {
  const products = await db.read((tx) => db.notices.productsToCompare(tx, { changedOnly: false }));
  await compare(db, products, { after: compared, upTo: last }, (matches, notices) =>
    db.write((tx) => db.notices.saveNoticeMatches(tx, notices, matches))
  );
};

const publish = async (dispatch, db, state) =>
  dispatch(noticesChanged({ ...state, matches: await db.read(db.notices.loadMatches) }));

/** Gives whether it succeeded. A failure shows in the slice. */
export const matchNotices =
  () =>
  (dispatch, _, { db }) =>
    queueOf(db)(async () => {
      try {
        dispatch(noticesChanged({ matching: "working" }));
        const { total, ...progress } = await db.read(db.notices.noticeProgress);
        if (total > 0) {
          await db.write(db.notices.forgetErasedProducts);
          await compareChangedProducts(db, progress);
        }
        if (progress.last > progress.compared) await compareNewNotices(db, progress);
        await publish(dispatch, db, { total, matching: "done" });
        return true;
      } catch {
        dispatch(noticesChanged({ matching: "failed" }));
        return false;
      }
    });

/** Caches notices for the next matching. `alongside(tx)` commits with them. */
export const cacheNotices =
  (items, alongside) =>
  async (_, __, { db }) => {
    const notices = await mapInSlices(items, (item) => ({ ...item, ...searchableNotice(item) }));
    await queueOf(db)(() =>
      db.write(async (tx) => {
        await db.notices.saveNotices(tx, notices);
        await alongside?.(tx);
      })
    );
  };

export const markNoticesSeen =
  (matches) =>
  (dispatch, _, { db }) =>
    queueOf(db)(async () => {
      await db.write((tx) => db.notices.markSeen(tx, matches));
      await publish(dispatch, db);
    });
