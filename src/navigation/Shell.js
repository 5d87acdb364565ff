import { reloadAppAsync } from "expo";
import { Component } from "react";
import { Provider, useSelector } from "react-redux";
import { DeviceContext } from "../components/app/DeviceContext";
import { Dialogs } from "../components/feedback/Dialogs";
import { Toasts } from "../components/feedback/Toasts";
import { Onboarding } from "../screens/Onboarding";
import { Recovery } from "../screens/Recovery";
import { selectOfferReason } from "../store/slices/plan.slice";
import { selectIsLoaded } from "../store/slices/records.slice";
import { selectSettings } from "../store/slices/settings.slice";
import { Stack } from "./Stack";
import { useDeferred } from "./useDeferred";
import { useLifecycle } from "./useLifecycle";

class CrashGuard extends Component {
  state = { error: null };

  static getDerivedStateFromError = (error) => ({ error });

  render() {
    const { error } = this.state;
    return error ? <Recovery error={error} onRetry={() => reloadAppAsync()} /> : this.props.children;
  }
}

const UpgradeWhenOffered = () => {
  const reason = useSelector(selectOfferReason);
  const Upgrade = useDeferred(reason !== null)?.Upgrade;
  return Upgrade && <Upgrade reason={reason} />;
};

const Screens = ({ initialState }) =>
  useSelector((state) => selectSettings(state).onboarded) ? <Stack initialState={initialState} /> : <Onboarding />;

const Lifecycle = ({ store, clock }) => useLifecycle(store, clock);

// Background work would take the first screen's few records for the whole collection.
const LifecycleWhenLoaded = (props) => useSelector(selectIsLoaded) && <Lifecycle {...props} />;

/** The whole interface, over a store that holds the settings. */
export const Shell = ({ store, device, initialState }) => (
  <Provider store={store}>
    <CrashGuard>
      <DeviceContext value={device}>
        <Toasts>
          <Dialogs>
            <Screens initialState={initialState} />
            <UpgradeWhenOffered />
          </Dialogs>
        </Toasts>
      </DeviceContext>
    </CrashGuard>
    <LifecycleWhenLoaded store={store} clock={device.clock} />
  </Provider>
);
