import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { DEMO_POSITION } from "../src/data/demoPosition.js";
import { SHOWCASE } from "../src/data/showcase.js";
import { addDays, dayOf } from "../src/utils/days.js";

const MINUTE_MS = 60_000;
const STATION = `${(DEMO_POSITION.lat + 0.08).toFixed(2)},${DEMO_POSITION.lon}`;

const weather = (now) => {
  const reading = (tempC, minutesAgo) => `${STATION},${tempC},${new Date(now - minutesAgo * MINUTE_MS).toISOString()}`;
  return ["lat,lon,tempC,observedAt", reading(34, 20), reading(37, 22 * 60)].join("\n");
};

const notices = (now) => {
  const { brand, name } = SHOWCASE.find(({ type }) => type === "mascara");
  const notice = {
    recall_number: "DEMO-0001",
    product_description: `${brand} ${name} (an invented notice for the demo)`,
    reason_for_recall: "Invented for the demo: the wrong ingredient list was printed on one lot.",
    recalling_firm: brand,
    report_date: addDays(dayOf(now), -12),
  };
  return JSON.stringify({ results: [notice] });
};

const products = () => "barcode,name,brand,category\n3600523000000,Hydrating Cream,Example,skincare";

const FEEDS = {
  WEATHER_FEED: ["invented-weather.csv", weather],
  NOTICES_FEED: ["invented-notices.json", notices],
  PRODUCTS_FEED: ["invented-products.csv", products],
};

/** Writes the demo's invented feeds as of `now`, and gives the settings that name them. */
export const writeDemoFeeds = (folder, now) => {
  mkdirSync(folder, { recursive: true });
  const write = ([name, invent]) => {
    const path = join(folder, name);
    // Swapped in whole, since the server may be reading the old one.
    writeFileSync(`${path}.new`, invent(now));
    renameSync(`${path}.new`, path);
    return path;
  };
  return Object.fromEntries(Object.entries(FEEDS).map(([setting, feed]) => [setting, write(feed)]));
};
