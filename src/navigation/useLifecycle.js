import { useEffect } from "react";
import { AppState } from "react-native";
import { appResumed, foregroundChanged, refreshToday, selectIsForeground } from "../store/slices/app.slice";
import { msUntilTomorrow } from "../utils/days";
import { loadDeferred } from "./useDeferred";

// Lets the first rows paint before background work begins.
const SETTLE_MS = 150;
// A browser fetches its barcode decoder ahead of need, so that scanning works after going offline.
const PRELOAD_MS = 3000;

/** Tells the store about midnight and returns to the foreground, and starts its background work. */
export const useLifecycle = (store, clock) => {
  useEffect(() => {
    let midnight;
    let mounted = true;
    const followCalendar = () => {
      clearTimeout(midnight);
      store.dispatch(refreshToday());
      midnight = setTimeout(followCalendar, msUntilTomorrow(clock.now()));
    };
    followCalendar();

    const settling = setTimeout(async () => {
      const deferred = await loadDeferred().catch(console.warn);
      if (!mounted || !deferred) return;
      deferred.startWatchers(store);
      store.dispatch(appResumed({ launch: true }));
    }, SETTLE_MS);

    const preloading = setTimeout(
      () =>
        loadDeferred()
          .then(({ loadDecoder }) => loadDecoder())
          .catch(() => {}),
      PRELOAD_MS
    );

    const subscription = AppState.addEventListener("change", (state) => {
      // iOS is "inactive" under a permission prompt or the app switcher, which is not leaving.
      const foreground = state !== "background";
      if (foreground === selectIsForeground(store.getState())) return;
      store.dispatch(foregroundChanged(foreground));
      if (!foreground) return;
      followCalendar();
      store.dispatch(appResumed({ launch: false }));
    });

    return () => {
      mounted = false;
      clearTimeout(midnight);
      clearTimeout(settling);
      clearTimeout(preloading);
      subscription.remove();
      store.stopListening();
    };
  }, [store, clock]);
};
