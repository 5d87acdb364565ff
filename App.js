import { NotoSerif_400Regular } from "@expo-google-fonts/noto-serif/400Regular";
import { NotoSerif_700Bold } from "@expo-google-fonts/noto-serif/700Bold";
import { reloadAppAsync } from "expo";
import { loadAsync } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { applyLocale, localeFor } from "./src/components/app/language";
import { ICON_FONT } from "./src/components/controls/Icon";
import { GestureRoot } from "./src/components/layout/GestureRoot";
import { connect } from "./src/db/connect";
import { openDatabase } from "./src/db/database";
import { createDevice } from "./src/device/device";
import { VisionHost } from "./src/device/VisionHost";
import { Rehearsal } from "./src/navigation/Rehearsal";
import { Shell } from "./src/navigation/Shell";
import { Recovery } from "./src/screens/Recovery";
import { SETTINGS_KEY } from "./src/store/slices/settings.slice";
import { openStore } from "./src/store/store";

const clock = { now: () => Date.now() };
const device = createDevice({ space: process.env.EXPO_PUBLIC_DEMO ? "demo" : "collection", clock });

// Most launches make no request, so axios loads with the first one.
let client;
const http = {
  request: async (config) => (client ??= (await import("./src/device/http")).createHttp()).request(config),
};

const openCollection = async () => {
  const db = await openDatabase(await connect(device.space), { now: clock.now, newId: device.newId });
  const store = await openStore({ db, device, http, clock });
  if (process.env.EXPO_PUBLIC_DEMO) await store.dispatch((await import("./src/store/demo")).seedDemo());
  return store;
};

const loadLanguage = async () => {
  const settings = await device.preferences.get(SETTINGS_KEY).catch(() => null);
  await applyLocale(localeFor(settings?.language, device.getLocales()));
};

// Neither a font nor a language that fails to load may keep people from their collection.
const loadText = () =>
  Promise.allSettled([loadAsync({ NotoSerif_400Regular, NotoSerif_700Bold, ...ICON_FONT }), loadLanguage()]);

preventAutoHideAsync();
const opening = openCollection().then(
  (store) => ({ store }),
  (error) => ({ error })
);

export const App = () => {
  const [{ rehearsing, store, error }, setStage] = useState({});

  useEffect(() => {
    loadText()
      .then(() => setStage({ rehearsing: true }))
      .then(() => opening)
      .then(setStage)
      .then(hideAsync);
  }, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <GestureRoot>
        {rehearsing && <Rehearsal />}
        {store && <Shell store={store} device={device} />}
        {error && <Recovery error={error} onRetry={() => reloadAppAsync()} />}
      </GestureRoot>
      <VisionHost vision={device.vision} />
    </SafeAreaProvider>
  );
};
