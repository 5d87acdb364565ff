import { chunksOf } from "../../src/utils/collections.js";

const ROWS_PER_STATEMENT = 500;
const POSITIONS_PER_MS = 1000;

/**
 * A new or changed notice goes to the end of the order in which devices read them; an unchanged one keeps its place.
 * Positions never fall behind the clock, so a cursor from before a database was restored or emptied misses nothing.
 */
export const saveNotices = (db, notices, now) =>
  db.transaction().execute(async (transaction) => {
    // Writing the counter first makes a second load wait, so positions commit in order.
    const counter = await transaction
      .updateTable("noticeCounter")
      .set(({ ref }) => ({ position: ref("position") }))
      .returning("position")
      .executeTakeFirstOrThrow();
    let position = Math.max(counter.position, now * POSITIONS_PER_MS);
    for (const chunk of chunksOf(notices, ROWS_PER_STATEMENT)) {
      await transaction
        .insertInto("notice")
        .values(
          chunk.map(({ sourceId, ...rest }) => ({ sourceId, position: ++position, content: JSON.stringify(rest) }))
        )
        .onConflict((conflict) =>
          conflict
            .column("sourceId")
            .doUpdateSet(({ ref }) => ({ position: ref("excluded.position"), content: ref("excluded.content") }))
            .whereRef("notice.content", "!=", "excluded.content")
        )
        .execute();
    }
    await transaction.updateTable("noticeCounter").set({ position }).execute();
  });

/** Up to `size` notices past a position, and how many are loaded in all. */
export const noticesAfter = async (db, since, size) => {
  const { total, last } = await db
    .selectFrom("notice")
    .select(({ fn }) => [fn.countAll().as("total"), fn.max("position").as("last")])
    .executeTakeFirstOrThrow();
  // A position past the end is not from this database.
  const after = since > last ? 0 : since;
  const rows = await db
    .selectFrom("notice")
    .selectAll()
    .where("position", ">", after)
    .orderBy("position")
    .limit(size)
    .execute();
  const position = rows.at(-1)?.position ?? after;
  return {
    items: rows.map(({ sourceId, content }) => ({ sourceId, ...JSON.parse(content) })),
    cursor: String(position),
    hasMore: position < last,
    total,
  };
};
