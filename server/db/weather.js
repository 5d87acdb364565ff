import { sql } from "kysely";
import { CLOCK_SLACK_MS, FRESH_MS, RECENT_MS } from "../../src/rules/weather.js";
import { chunksOf } from "../../src/utils/collections.js";
import { compareText } from "../../src/utils/text.js";
import { cellOf, cellsAround, kilometresFor, NEARBY_KM, pointAt } from "../globe.js";

const ROWS_PER_STATEMENT = 250;

/** The nearest fresh reading with its station's high of the last day, or null. */
export const nearestReading = async (db, position, now) => {
  const point = pointAt(position);
  const { rows } = await sql`
    select nearest."tempC", nearest."observedAt", closeness, high."tempC" as "highC", high."observedAt" as "highAt"
    from (
      select id, "tempC", "observedAt", x * ${point.x} + y * ${point.y} + z * ${point.z} as closeness
      from "weatherStation"
      where cell in (${sql.join(cellsAround(point))})
        and "observedAt" between ${now - FRESH_MS} and ${now + CLOCK_SLACK_MS}
      order by closeness desc limit 1
    ) as nearest
    join "weatherReading" as high on high."stationId" = nearest.id and high."observedAt" >= ${now - RECENT_MS}
    order by high."tempC" desc, high."observedAt" desc limit 1`.execute(db);
  const distanceKm = rows[0] && kilometresFor(rows[0].closeness);
  return distanceKm <= NEARBY_KM ? { ...rows[0], distanceKm } : null;
};

// Plain feeds name no stations, so a station is its position to about 10 m.
const stationIdOf = ({ lat, lon }) => `${Math.round(lat * 1e4)},${Math.round(lon * 1e4)}`;

const lastOfEach = (items, keyOf) => [...new Map(items.map((item) => [keyOf(item), item])).values()];

const replacing = (...columns) => Object.fromEntries(columns.map((name) => [name, sql.ref(`excluded.${name}`)]));

/** Stores `{ lat, lon, tempC, observedAt }` readings and drops those before `keepFrom`, all or nothing. */
export const saveReadings = (db, readings, keepFrom) => {
  // Two servers that load at once lock rows in the same order, so neither deadlocks.
  const ordered = readings
    .map((reading) => ({ ...reading, stationId: stationIdOf(reading) }))
    .sort((a, b) => compareText(a.stationId, b.stationId) || a.observedAt - b.observedAt);
  const stations = lastOfEach(ordered, ({ stationId }) => stationId).map((latest) => {
    const point = pointAt(latest);
    return { id: latest.stationId, cell: cellOf(point), ...point, tempC: latest.tempC, observedAt: latest.observedAt };
  });
  const history = lastOfEach(ordered, ({ stationId, observedAt }) => `${stationId} ${observedAt}`).map(
    ({ stationId, observedAt, tempC }) => ({ stationId, observedAt, tempC })
  );

  return db.transaction().execute(async (trx) => {
    for (const chunk of chunksOf(stations, ROWS_PER_STATEMENT)) {
      await trx
        .insertInto("weatherStation")
        .values(chunk)
        .onConflict((conflict) =>
          conflict
            .column("id")
            .doUpdateSet(replacing("tempC", "observedAt"))
            .whereRef("excluded.observedAt", ">=", "weatherStation.observedAt")
        )
        .execute();
    }
    for (const chunk of chunksOf(history, ROWS_PER_STATEMENT)) {
      await trx
        .insertInto("weatherReading")
        .values(chunk)
        .onConflict((conflict) => conflict.columns(["stationId", "observedAt"]).doUpdateSet(replacing("tempC")))
        .execute();
    }
    await trx.deleteFrom("weatherStation").where("observedAt", "<", keepFrom).execute();
    await trx.deleteFrom("weatherReading").where("observedAt", "<", keepFrom).execute();
  });
};
