import { NotoSerif_400Regular } from "@expo-google-fonts/noto-serif/400Regular";
import { NotoSerif_700Bold } from "@expo-google-fonts/noto-serif/700Bold";
import { reloadAppAsync } from "expo";
import { loadAsync } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { startTransition, useEffect, useLayoutEffect, useState } from "react";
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
import { loadFirstScreen } from "./src/store/firstScreen";
import { loadPreferences, loadRecords } from "./src/store/launch";
import { SETTINGS_KEY } from "./src/store/slices/settings.slice";
import { createStore } from "./src/store/store";

const clock = { now: () => Date.now() };
const device = createDevice({ space: process.env.EXPO_PUBLIC_DEMO ? "demo" : "collection", clock });

// Most launches make no request, so axios loads with the first one.
let client;
const http = {
  request: async (config) => (client ??= (await import("./src/device/http")).createHttp()).request(config),
};

const db = openDatabase(connect(device.space), { now: clock.now, newId: device.newId });
const store = createStore({ db, device, http, clock });

const loadLanguage = async () => {
  const settings = await device.preferences.get(SETTINGS_KEY).catch(() => null);
  await applyLocale(localeFor(settings?.language, device.getLocales()));
};

// Neither a font nor a language that fails to load may keep people from their collection.
const loadText = () =>
  Promise.allSettled([loadAsync({ NotoSerif_400Regular, NotoSerif_700Bold, ...ICON_FONT }), loadLanguage()]);

const prepareFirstScreen = async () => {
  await store.dispatch(loadPreferences());
  await store.dispatch(loadFirstScreen());
  if (process.env.EXPO_PUBLIC_DEMO) {
    await store.dispatch(loadRecords());
    await store.dispatch((await import("./src/store/demo")).seedDemo());
  }
};

preventAutoHideAsync();
const starting = Promise.allSettled([prepareFirstScreen(), loadText()]);

export const App = () => {
  const [started, setStarted] = useState(false);
  const [error, setError] = useState(null);

  useEffect(() => {
    // A transition yields as it renders, so the database can go on opening.
    starting.then(([{ reason }]) => (reason ? setError(reason) : startTransition(() => setStarted(true))));
  }, []);

  useLayoutEffect(() => {
    // Any sooner, and the records would make React start the first screen over. Any later, and a tap could come first.
    if (started) store.dispatch(loadRecords()).catch(setError);
  }, [started]);

  useEffect(() => {
    if (started || error) hideAsync();
  }, [started, error]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <GestureRoot>
        {error ? (
          <Recovery error={error} onRetry={() => reloadAppAsync()} />
        ) : (
          started && <Shell store={store} device={device} />
        )}
      </GestureRoot>
      <VisionHost vision={device.vision} />
    </SafeAreaProvider>
  );
};
