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
import { Shell } from "./src/navigation/Shell";
import { Recovery } from "./src/screens/Recovery";
import { selectSettings } from "./src/store/slices/settings.slice";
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

// Neither a font nor a language that fails to load may keep people from their collection.
const launch = async () => {
  const fonts = loadAsync({ NotoSerif_400Regular, NotoSerif_700Bold, ...ICON_FONT }).catch(console.warn);
  const outcome = await openCollection().then(
    (store) => ({ store }),
    (error) => ({ error })
  );
  const language = outcome.store && selectSettings(outcome.store.getState()).language;
  await Promise.all([fonts, applyLocale(localeFor(language, device.getLocales())).catch(console.warn)]);
  return outcome;
};

preventAutoHideAsync();
const launching = launch();

export const App = () => {
  const [{ store, error }, setOutcome] = useState({});

  useEffect(() => {
    launching.then(setOutcome).then(hideAsync);
  }, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <GestureRoot>
        {store && <Shell store={store} device={device} />}
        {error && <Recovery error={error} onRetry={() => reloadAppAsync()} />}
      </GestureRoot>
      <VisionHost vision={device.vision} />
    </SafeAreaProvider>
  );
};
