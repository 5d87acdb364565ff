// What the app and the server agree on about a reading.
const HOUR_MS = 3_600_000;

export const HOT_C = 30;
export const FRESH_MS = 3 * HOUR_MS;
export const RECENT_MS = 24 * HOUR_MS;
/** Stations and phones keep their own clocks, so a reading may be stamped a little ahead. */
export const CLOCK_SLACK_MS = HOUR_MS;
/** Just past the lowest and highest air temperatures ever measured. */
export const AIR_RANGE_C = { min: -90, max: 60 };

export const isAirTemperature = (value) =>
  typeof value === "number" && value >= AIR_RANGE_C.min && value <= AIR_RANGE_C.max;

export const isFresh = (at, now) => now - at <= FRESH_MS && at - now <= CLOCK_SLACK_MS;

export const isRecent = (at, now) => now - at <= RECENT_MS && at - now <= CLOCK_SLACK_MS;

/** A tenth of a degree is about 11 km. Nothing finer leaves the device. */
export const coarsen = ({ lat, lon }) => ({ lat: Math.round(lat * 10) / 10 || 0, lon: Math.round(lon * 10) / 10 || 0 });

const instantOf = (value) => (typeof value === "string" ? Date.parse(value) : NaN);

/** A server's answer as `{ tempC, observedAt, distanceKm, high }`, or null for nonsense. Only `tempC` is required. */
export const readingFrom = (answer, now) => {
  if (!isAirTemperature(answer?.tempC)) return null;
  const { tempC, distanceKm, recentHighC } = answer;
  const observedAt = answer.observedAt == null ? now : instantOf(answer.observedAt);
  if (Number.isNaN(observedAt)) return null;
  const highAt = instantOf(answer.recentHighAt);
  return {
    tempC,
    observedAt,
    distanceKm: Number.isFinite(distanceKm) && distanceKm >= 0 ? distanceKm : null,
    high: isAirTemperature(recentHighC) && isRecent(highAt, now) ? { tempC: recentHighC, at: highAt } : null,
  };
};
