const required = (column) => column.notNull();

export const weather = async (db) => {
  // Each station with its latest reading. x, y and z place it on a sphere of radius 1.
  await db.schema
    .createTable("weatherStation")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("cell", "integer", required)
    .addColumn("x", "double precision", required)
    .addColumn("y", "double precision", required)
    .addColumn("z", "double precision", required)
    .addColumn("tempC", "double precision", required)
    .addColumn("observedAt", "bigint", required)
    .execute();
  await db.schema
    .createIndex("weatherStationByCell")
    .on("weatherStation")
    .columns(["cell", "observedAt", "x", "y", "z", "id", "tempC"])
    .execute();
  await db.schema
    .createTable("weatherReading")
    .addColumn("stationId", "text", required)
    .addColumn("observedAt", "bigint", required)
    .addColumn("tempC", "double precision", required)
    .addPrimaryKeyConstraint("weatherReadingKey", ["stationId", "observedAt"])
    .execute();
};
