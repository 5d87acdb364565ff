import { createLocalBilling } from "./billing.local.js";
import { createLocalDocuments } from "./documents.local.js";
import { createLocalFiles } from "./files.local.js";
import { createLocalHaptics } from "./haptics.local.js";
import { createLocalIdentity } from "./identity.local.js";
import { createLocalImages } from "./images.local.js";
import { createLocalLocation } from "./location.local.js";
import { createLocalNotifier } from "./notifier.local.js";
import { createLocalPicker } from "./picker.local.js";
import { createLocalVision } from "./vision.local.js";
import { createLocalPreferences } from "./preferences.local.js";

const UNITED_STATES = {
  languageTag: "en-US",
  languageCode: "en",
  regionCode: "US",
  currencyCode: "USD",
  temperatureUnit: "fahrenheit",
};

/** A phone that lives in memory, for tests and scripts. */
export const createLocalDevice = ({ clock, newId, serverUrl = null, locale = UNITED_STATES }) => {
  const base = { space: "local", clock, newId, preferences: createLocalPreferences() };
  const context = { ...base, files: createLocalFiles(base) };
  return {
    ...context,
    getLocales: () => [locale],
    getCalendars: () => [{ firstWeekday: 1 }],
    defaultServerUrl: serverUrl,
    billing: createLocalBilling(context),
    documents: createLocalDocuments(context),
    haptics: createLocalHaptics(context),
    identity: createLocalIdentity(context),
    images: createLocalImages(context),
    location: createLocalLocation(context),
    notifier: createLocalNotifier(context),
    picker: createLocalPicker(context),
    vision: createLocalVision(context),
  };
};
