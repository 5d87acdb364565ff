import { groupBy } from "../../src/utils/collections.js";
import { loadNotices } from "../loaders/notices.js";
import { loadProducts } from "../loaders/products.js";
import { loadWeather } from "../loaders/weather.js";
import { openFeed } from "./source.js";

const EXAMPLE_ROWS = 5;

/** What an operator can load, the setting that names its feed, and how often that is read again by default. */
export const FEEDS = {
  weather: { load: loadWeather, setting: "WEATHER_FEED", minutes: 10 },
  notices: { load: loadNotices, setting: "NOTICES_FEED", minutes: 24 * 60 },
  products: { load: loadProducts, setting: "PRODUCTS_FEED", minutes: 7 * 24 * 60 },
};

/** Gives `{ loaded, skipped: [{ row, reason }], notes }`. A load that throws has changed nothing. */
export const loadFeed = (db, kind, source, { clock, signal }) =>
  FEEDS[kind].load(db, openFeed(source, { signal }), { now: clock.now() });

export const describeLoad = (kind, { loaded, skipped, notes = [] }) => [
  `${kind}: ${loaded} loaded, ${skipped.length} skipped`,
  ...[...groupBy(skipped, ({ reason }) => reason)].map(([reason, rows]) => {
    const examples = rows.slice(0, EXAMPLE_ROWS).map(({ row }) => row);
    const more = rows.length > EXAMPLE_ROWS ? ", …" : "";
    return `  ${rows.length} skipped, ${reason} (${rows.length === 1 ? "row" : "rows"} ${examples.join(", ")}${more})`;
  }),
  ...notes,
];
