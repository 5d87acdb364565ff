const notNull = (column) => column.notNull();

export const notices = async (db) => {
  await db.schema
    .createTable("notice")
    .addColumn("sourceId", "text", (column) => column.primaryKey())
    .addColumn("position", "bigint", (column) => column.notNull().unique())
    .addColumn("content", "text", notNull)
    .execute();
  await db.schema.createTable("noticeCounter").addColumn("position", "bigint", notNull).execute();
  await db.insertInto("noticeCounter").values({ position: 0 }).execute();
};
