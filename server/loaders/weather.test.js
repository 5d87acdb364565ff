import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { startTestServer } from "../../test/server.js";
import { parseWeatherCsv } from "./weatherCsv.js";

const NOW = Date.parse("2025-08-16T12:00:00Z");
const HEADER = "lat,lon,tempC,observedAt";
const READING = { lat: 33.4, lon: -112, tempC: 37.8, observedAt: Date.parse("2025-08-16T11:00:00Z") };

const start = async (t, clock = { now: () => NOW }) => {
  const server = await startTestServer({ clock });
  t.after(server.close);
  return {
    ...server,
    loadRows: (...rows) => server.load("weather", [HEADER, ...rows].join("\n")),
    stored: () => server.db.selectFrom("weatherReading").select("tempC").orderBy("observedAt").execute(),
    tempAt: async (lat, lon) => (await server.app.inject(`/weather?lat=${lat}&lon=${lon}`)).json().tempC,
  };
};

const METAR_HEADER = "raw_text,station_id,observation_time,latitude,longitude,temp_c,sky_cover,sky_cover,elevation_m";
const SPELLINGS = {
  plain: `${HEADER}\n33.4,-112,37.8,2025-08-16T11:00:00Z\n`,
  "reordered, with Windows line ends": "Observed At,Temp C,Lon,Lat\r\n\r\n2025-08-16 13:00+02,37.8,-112,33.4\r\n",
  "with semicolons and decimal commas": "lat;lon;tempC;observedAt\n33,4;-112;37,8;2025-08-16T04:00:00-0700",
  "quoted, with tabs": '"lat"\t"lon"\t"tempC"\t"observedAt"\n"33.4"\t"-112"\t" 37.8 "\t"2025-08-16T11:00:00.000Z"',
  "as a METAR cache": `${METAR_HEADER}\n"KAAA 161100Z, RMK",KAAA,2025-08-16T11:00:00Z,33.4,-112,37.8,,,300`,
  "as a METAR cache with its preamble": `No errors\n1 results\n${METAR_HEADER}\nX,KAAA,2025-08-16T11:00:00Z,33.4,-112,37.8,,,`,
};

for (const [name, text] of Object.entries(SPELLINGS)) {
  test(`reads a feed ${name}`, () => {
    assert.deepEqual(
      parseWeatherCsv(text).map(({ row, ...reading }) => reading),
      [READING]
    );
  });
}

test("does not trust the last number of a row that is cut short", () => {
  const rows = parseWeatherCsv(`${METAR_HEADER}\nX,KAAA,2025-08-16T11:00:00Z,33.4,-112,3`);
  assert.deepEqual(rows, [{ row: 2, reason: "the row is cut short" }]);
});

test("reports each skipped row with its reason and loads the rest", async (t) => {
  const { loadRows } = await start(t);
  const bad = {
    "-99.99,-99.99,20,2025-08-16T11:00:00Z": /no position/,
    ",,20,2025-08-16T11:00:00Z": /no position/,
    "95,1,20,2025-08-16T11:00:00Z": /decimal degrees/,
    "1,1,,2025-08-16T11:00:00Z": /no temperature/,
    "1,1,100,2025-08-16T11:00:00Z": /-90 to 60/,
    "1,1,20,2025-08-16T11:00:00": /no zone/,
    "1,1,20,08/09/2025 11:00": /not written like/,
    "1,1,20,2025-02-30T11:00:00Z": /not written like/,
    "1,1,20,2025-08-17T11:00:00Z": /future/,
    "1,1,20,2025-08-14T11:00:00Z": /more than a day old/,
    "1,1,20,5,2025-08-16T11:00:00Z": /more cells/,
  };
  const { loaded, skipped } = await loadRows("40,-99.99,0,2025-08-16T11:00:00Z", ...Object.keys(bad));
  assert.equal(loaded, 1);
  Object.values(bad).forEach((reason, index) => {
    assert.equal(skipped[index].row, index + 3);
    assert.match(skipped[index].reason, reason);
  });
});

test("loading again adds nothing, an older file hides nothing, and a correction replaces", async (t) => {
  const { loadRows, stored, tempAt } = await start(t);
  await loadRows("1,1,20,2025-08-16T11:00:00Z", "1,1,20,2025-08-16T11:00:00Z");
  await loadRows("1,1,20,2025-08-16T11:00:00Z");
  await loadRows("1,1,15,2025-08-16T10:00:00Z");
  assert.equal(await tempAt(1, 1), 20);
  await loadRows("1,1,21,2025-08-16T11:00:00Z");
  assert.equal(await tempAt(1, 1), 21);
  assert.deepEqual(await stored(), [{ tempC: 15 }, { tempC: 21 }]);
});

test("prunes readings and stations older than a day", async (t) => {
  const { db, loadRows, stored } = await start(t);
  const { notes } = await loadRows("1,1,20,2025-08-14T11:00:00Z");
  assert.match(notes[0], /2025-08-14T11:00:00.000Z/);
  await loadRows("2,2,25,2025-08-16T11:00:00Z");
  assert.deepEqual(await stored(), [{ tempC: 25 }]);
  assert.equal((await db.selectFrom("weatherStation").selectAll().execute()).length, 1);
});

test("a feed that cannot be used changes nothing", async (t) => {
  const { load, loadRows, stored } = await start(t);
  await loadRows("1,1,20,2025-08-16T10:00:00Z");
  const good = "1,1,30,2025-08-16T11:00:00Z";
  await assert.rejects(load("weather", ""), /no header/);
  await assert.rejects(load("weather", "<html>Busy</html>"), /no header/);
  await assert.rejects(loadRows(), /only a header/);
  await assert.rejects(loadRows("1,1,warm,2025-08-16T11:00:00Z"), /Row 2: the temperature/);
  await assert.rejects(loadRows(good, `"${good}`, good), /Row 3 has a quote/);
  assert.deepEqual(await stored(), [{ tempC: 20 }]);
});

test("a database fault half way through changes nothing", async (t) => {
  const { db, loadRows, tempAt } = await start(t);
  await loadRows("1,1,20,2025-08-16T10:00:00Z");
  await sql`create unique index "noRepeats" on "weatherReading" ("tempC")`.execute(db);
  await assert.rejects(loadRows("1,1,30,2025-08-16T11:00:00Z", "2,2,30,2025-08-16T11:00:00Z"));
  assert.equal(await tempAt(1, 1), 20);
});
