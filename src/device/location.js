import * as Location from "expo-location";
import { createLocalLocation } from "./location.local";

const RECENT_ENOUGH_MS = 30 * 60_000;

const phoneLocation = {
  // Asking again on Android would pause the app for a moment, even when no prompt appears.
  requestPermission: async () =>
    (await Location.getForegroundPermissionsAsync()).granted ||
    (await Location.requestForegroundPermissionsAsync()).granted,

  getPosition: async () => {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: RECENT_ENOUGH_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};

/** `getPosition` gives `{ lat, lon }`, or null if it turns out to be forbidden. It may never answer. */
export const createLocation = ({ space }) => (space === "demo" ? createLocalLocation() : phoneLocation);
