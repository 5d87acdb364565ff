// expo-location's web version fails without the Permissions API and accepts a cached position of any age.
import { withTimeout } from "../utils/tasks";
import { createLocalLocation } from "./location.local";

const RECENT_ENOUGH_MS = 30 * 60_000;
const PROMPT_TIMEOUT_MS = 20_000;
const PERMISSION_DENIED = 1;

const getPosition = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      (error) => (error.code === PERMISSION_DENIED ? resolve(null) : reject(error)),
      { enableHighAccuracy: false, maximumAge: RECENT_ENOUGH_MS }
    )
  );

// A browser prompts only when asked for a position, and its prompt can be left open. That is not yet a refusal.
const requestPermission = async () => {
  const permission = await navigator.permissions?.query({ name: "geolocation" }).catch(() => null);
  if (permission && permission.state !== "prompt") return permission.state === "granted";
  return withTimeout(getPosition(), PROMPT_TIMEOUT_MS).then(Boolean, () => true);
};

export const createLocation = ({ space }) =>
  space === "demo" ? createLocalLocation() : { requestPermission, getPosition };
