import { exposuresOf, isCheckDue } from "../rules/heat.js";
import { coarsen, isFresh, readingFrom } from "../rules/weather.js";
import { withTimeout } from "../utils/tasks.js";
import { LAST_CHECK_KEY, turnOffHeatCheck } from "./heatActions.js";
import { callBackend } from "./services/backendApi.js";
import { weatherApi } from "./services/weatherApi.js";
import {
  heatCheckEnded,
  heatCheckStarted,
  selectHeat,
  selectNeedsWeather,
  selectWarmPlaces,
} from "./slices/heat.slice.js";
import { selectSettings } from "./slices/settings.slice.js";

export const LOCATION_TIMEOUT_MS = 10_000;
const PROMPT_TIMEOUT_MS = 60_000;

const locate = async (location) => {
  try {
    if (!(await withTimeout(location.requestPermission(), PROMPT_TIMEOUT_MS))) return { problem: "denied" };
    const position = await withTimeout(location.getPosition(), LOCATION_TIMEOUT_MS);
    return position ? { position: coarsen(position) } : { problem: "denied" };
  } catch {
    return { problem: "location" };
  }
};

const askServer = async (dispatch, query, clock) => {
  try {
    const answer = await dispatch(callBackend(weatherApi.endpoints.nearbyWeather, query));
    const reading = readingFrom(answer, clock.now());
    if (!reading) return { problem: "answer" };
    return isFresh(reading.observedAt, clock.now()) ? { reading } : { problem: "stale" };
  } catch ({ status }) {
    return { problem: status === 404 ? "noStation" : "server" };
  }
};

// Only a good reading is kept for the next launch, so that opening the app again retries a failed check.
const keep =
  ({ reading, checkedAt }) =>
  async (_, getState, { db, device }) => {
    if (!reading) return device.preferences.remove(LAST_CHECK_KEY);
    const exposures = exposuresOf(reading, selectWarmPlaces(getState()));
    await db.write((tx) => db.heat.addExposures(tx, exposures));
    await device.preferences.set(LAST_CHECK_KEY, { reading, checkedAt });
  };

/** Checks now, if any product calls for it. A newer check, or switching off, makes this one drop out. */
export const checkHeat =
  () =>
  async (dispatch, getState, { device, clock }) => {
    if (!selectNeedsWeather(getState())) return;
    const id = device.newId();
    const isCurrent = () => selectHeat(getState()).runningCheck === id;
    dispatch(heatCheckStarted(id));
    const hasServer = selectSettings(getState()).serverUrl ?? device.defaultServerUrl;
    const { position, problem } = hasServer ? await locate(device.location) : { problem: "noServer" };
    if (!isCurrent()) return;
    // The id keeps this call from joining an older one that still waits on another server.
    const found = position ? await askServer(dispatch, { ...position, id }, clock) : { problem };
    if (!isCurrent()) return;
    const outcome = { ...found, checkedAt: clock.now() };
    // Queued before the store changes, so a screen that then reads the history finds the new rows.
    const saving = dispatch(problem === "denied" ? turnOffHeatCheck({ locationDenied: true }) : keep(outcome));
    dispatch(heatCheckEnded(outcome));
    await saving;
  };

/** Checks unless that was done in the last 30 minutes, in this launch or an earlier one. */
export const refreshHeat =
  () =>
  async (dispatch, getState, { device, clock }) => {
    if (!selectNeedsWeather(getState())) return;
    const isUntouched = () => selectHeat(getState()).checkedAt == null && !selectHeat(getState()).runningCheck;
    const last = isUntouched() ? await device.preferences.get(LAST_CHECK_KEY) : null;
    if (last && isUntouched()) dispatch(heatCheckEnded(last));
    const { checkedAt, runningCheck } = selectHeat(getState());
    if (!runningCheck && isCheckDue(checkedAt, clock.now())) await dispatch(checkHeat());
  };
