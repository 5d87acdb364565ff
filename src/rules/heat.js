import { dayOf } from "../utils/days.js";
import { compareText, fold } from "../utils/text.js";
import { canGetWarm } from "./places.js";
import { isOpened } from "./product.js";
import { HOT_C, isFresh, isRecent } from "./weather.js";

const CHECK_INTERVAL_MS = 30 * 60_000;
// McLaren, Null and Quinn, Pediatrics 116:e109 (2005): about 22 °C in an hour, on days of 22 °C and more.
const CABIN_FROM_C = 22;
const CABIN_RISE_C = 22;
const SENSITIVE_FIRST = ["sunscreen", "fragrance"];

/** A clock that was set back must not hold checks off until it catches up. */
export const isCheckDue = (checkedAt, now) =>
  checkedAt == null || now < checkedAt || now - checkedAt >= CHECK_INTERVAL_MS;

/** The reading as far as it still counts at `now`, or null. */
export const usableReading = (reading, now) => {
  if (!reading || !isFresh(reading.observedAt, now)) return null;
  return reading.high && !isRecent(reading.high.at, now) ? { ...reading, high: null } : reading;
};

/** "hot" now, "wasHot" in the last day, or null. */
export const heatLevel = (reading) => {
  if (reading?.tempC >= HOT_C) return "hot";
  return reading?.high?.tempC >= HOT_C ? "wasHot" : null;
};

/** What a car parked in the sun can reach in an hour, or null on days cooler than were studied. */
export const cabinEstimateC = (tempC) => (tempC >= CABIN_FROM_C ? tempC + CABIN_RISE_C : null);

const sensitivity = ({ category }) =>
  SENSITIVE_FIRST.includes(category) ? SENSITIVE_FIRST.indexOf(category) : SENSITIVE_FIRST.length;

export const sensitiveFirst = (products) =>
  products
    .map((product) => ({ product, rank: sensitivity(product), name: fold(product.name) }))
    .sort((a, b) => a.rank - b.rank || compareText(a.name, b.name))
    .map(({ product }) => product);

/** The cars, then the bathrooms, each with its `opened` products. Only those trigger a hint. */
export const warmPlacesOf = (places) =>
  places
    .filter(canGetWarm)
    .map((place) => ({ ...place, opened: place.products.filter(isOpened) }))
    .sort((a, b) => (b.kind === "car") - (a.kind === "car"));

/** What to say about a warm place under a reading, or null for nothing. `level` is null without an opened product. */
export const adviceFor = (place, reading) => {
  const level = heatLevel(reading);
  const cabinC = place.kind === "car" ? cabinEstimateC(reading?.tempC) : null;
  if (!level && cabinC == null) return null;
  return {
    level: place.opened.length > 0 ? level : null,
    highC: reading.high?.tempC ?? reading.tempC,
    cabinC,
    unopened: place.products.length - place.opened.length,
  };
};

/** The history rows that a reading adds: one for each of its temperatures and each product that was there by then. */
export const exposuresOf = ({ tempC, observedAt, high }, warmPlaces) =>
  [{ tempC, at: observedAt }, ...(high ? [high] : [])].flatMap((moment) =>
    warmPlaces.flatMap((place) =>
      place.products
        .filter((product) => (product.storedAt ?? product.createdAt) <= moment.at)
        .map(({ id }) => ({ productId: id, day: dayOf(moment.at), tempC: moment.tempC, place: place.name }))
    )
  );
