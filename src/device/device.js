import { randomUUID } from "expo-crypto";
import { getCalendars, getLocales } from "expo-localization";
import { createLocalBilling } from "./billing.local";
import { createDocuments } from "./documents";
import { createFiles } from "./files";
import { createHaptics } from "./haptics";
import { createIdentity } from "./identity";
import { createImages } from "./images";
import { createLocation } from "./location";
import { createNotifier } from "./notifier";
import { createPicker } from "./picker";
import { createVision } from "./vision";
import { createPreferences } from "./preferences";
import { findServerUrl } from "./serverUrl";

/** Everything the app asks of the phone. `space` names where it stores things, which keeps the demo apart. */
export const createDevice = ({ space, clock }) => {
  const base = { space, clock, newId: randomUUID, preferences: createPreferences(space) };
  const context = { ...base, files: createFiles(base) };
  return {
    ...context,
    getLocales,
    getCalendars,
    defaultServerUrl: findServerUrl(),
    billing: createLocalBilling(context),
    documents: createDocuments(context),
    haptics: createHaptics(context),
    identity: createIdentity(context),
    images: createImages(context),
    location: createLocation(context),
    notifier: createNotifier(context),
    picker: createPicker(context),
    vision: createVision(context),
  };
};
