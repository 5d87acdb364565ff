import { PUSH_BYTES } from "../../src/rules/sync.js";
import { groupBy } from "../../src/utils/collections.js";
import { commitAccount, cursorAt, positionOf, readAccount, withAccountLocked } from "./account.js";
import { dropMedia, storedMediaIds } from "./media.js";
import { merge, readPushed } from "./merge.js";

const PAGE_RECORDS = 2000;
const CHANGING = ["position", "updatedAt", "claimedAt", "deletedAt", "deviceId", "writer", "size", "content"];

const keyOf = ({ type, id }) => `${type}/${id}`;
const idsOf = (rows) => rows.map(({ id }) => id);
const photosAmong = (rows) => rows.filter(({ type }) => type === "photo");
const recordsOf = (db, account) => db.selectFrom("syncRecord").where("account", "=", account.id);

const mediaFlag = (row, mediaIds) => (row.type === "photo" ? mediaIds.has(row.id) : undefined);

const describe = (row, mediaIds) => ({
  type: row.type,
  id: row.id,
  updatedAt: row.updatedAt,
  deletedAt: row.deletedAt,
  deviceId: row.deviceId,
  fields: JSON.parse(row.content),
  hasMedia: mediaFlag(row, mediaIds),
});

/** One page of the records that changed after a cursor. `restart` reads from the first record again. */
export const pullRecords = async (db, accountId, { since, restart }) => {
  const account = await readAccount(db, accountId);
  const position = await positionOf(db, account, since);
  const after = restart ? 0 : position;
  const upTo = (last) =>
    recordsOf(db, account).where("position", ">", after).where("position", "<=", last).orderBy("position");

  // Sizes come first, so that a page of long ingredient lists is cut before it is loaded.
  const sizes = await upTo(account.counter).select(["position", "size"]).limit(PAGE_RECORDS).execute();
  let room = PUSH_BYTES;
  const page = sizes.filter(({ size }, index) => (room -= size) >= 0 || index === 0);
  const more = page.length === PAGE_RECORDS || page.length < sizes.length;
  const last = more ? page.at(-1).position : account.counter;

  const columns = ["type", "id", "updatedAt", "deletedAt", "deviceId", "content"];
  const rows = page.length > 0 ? await upTo(last).select(columns).execute() : [];
  const mediaIds = await storedMediaIds(db, account, idsOf(photosAmong(rows)));
  return { records: rows.map((row) => describe(row, mediaIds)), cursor: cursorAt(account, last), more };
};

const findStored = async (trx, account, rows) => {
  const found = [];
  for (const [type, group] of groupBy(rows, (row) => row.type)) {
    const query = recordsOf(trx, account).selectAll().where("type", "=", type).where("id", "in", idsOf(group));
    found.push(...(await query.execute()));
  }
  return new Map(found.map((row) => [keyOf(row), row]));
};

const saveRows = (trx, rows) =>
  trx
    .insertInto("syncRecord")
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(["account", "type", "id"])
        .doUpdateSet(({ ref }) => Object.fromEntries(CHANGING.map((name) => [name, ref(`excluded.${name}`)])))
    )
    .execute();

/** The rows that a push will write, with the account's figures as they will then be. */
const createDraft = (account, current, limits) => {
  const figures = { ...account };
  const written = new Map();
  const growthOf = (row) => {
    const before = current.get(keyOf(row));
    return { records: before ? 0 : 1, bytes: row.size - (before?.size ?? 0) };
  };
  return {
    figures,
    rows: () => [...written.values()],
    // A full account still takes a change that does not grow it, or nothing could be deleted to make room.
    hasRoomFor: (rows) =>
      ["records", "bytes"].every((figure) => {
        const growth = rows.reduce((sum, row) => sum + growthOf(row)[figure], 0);
        return growth <= 0 || figures[figure] + growth <= limits[figure];
      }),
    add: (row) => {
      const growth = growthOf(row);
      figures.records += growth.records;
      figures.bytes += growth.bytes;
      const placed = { ...row, account: account.id, position: ++figures.counter };
      current.set(keyOf(row), placed);
      written.set(keyOf(row), placed);
    },
  };
};

/** Merges the records in one transaction and answers for each, in their order. */
export const pushRecords = (db, caller, { since, records }, { now, limits }) => {
  const pushed = records.map((record) => readPushed(record, caller.writer));
  const rows = pushed.flatMap(({ row }) => row ?? []);

  return withAccountLocked(db, caller.account, async (trx, account) => {
    const position = await positionOf(trx, account, since);
    const current = await findStored(trx, account, rows);
    const draft = createDraft(account, current, limits);

    const outcomes = [];
    for (const item of pushed) {
      if (item.refusal) {
        outcomes.push(item);
        continue;
      }
      const stored = current.get(keyOf(item.row));
      const { accepted, winner, version } = merge(item, stored, now);
      // A push that is sent again must not bring back a version that someone has dismissed.
      const isNewVersion = version && (await findStored(trx, account, [version])).size === 0;
      const writes = [winner !== stored && winner, isNewVersion && version].filter(Boolean);
      if (draft.hasRoomFor(writes)) {
        writes.forEach(draft.add);
        outcomes.push({ accepted, winner, version: isNewVersion ? version : null });
      } else outcomes.push({ refusal: { reason: "accountFull" } });
    }

    let after = account;
    if (draft.figures.counter > account.counter) {
      await saveRows(trx, draft.rows());
      const deletedPhotos = photosAmong(draft.rows()).filter(({ deletedAt }) => deletedAt !== null);
      draft.figures.bytes -= await dropMedia(trx, account, idsOf(deletedPhotos));
      after = await commitAccount(trx, draft.figures);
    }

    const mediaIds = await storedMediaIds(trx, account, idsOf(photosAmong(rows)));
    const results = outcomes.map(({ refusal, accepted, winner }) => {
      if (refusal) return { status: "refused", ...refusal };
      if (!accepted) return { status: "superseded", record: describe(winner, mediaIds) };
      return { status: "stored", updatedAt: winner.updatedAt, hasMedia: mediaFlag(winner, mediaIds) };
    });
    // They come with the answer, so that a device never gives up an edit without holding its version.
    const versions = outcomes.flatMap(({ version }) => (version ? describe(version) : []));
    // A device that was up to date need not download what it has just sent.
    const more = position < account.counter;
    return { results, versions, cursor: cursorAt(after, more ? position : after.counter), more };
  });
};
