import { reloadAppAsync } from "expo";
import { Component } from "react";
import { Provider, useSelector } from "react-redux";
import { DeviceContext } from "../components/app/DeviceContext";
import { Dialogs } from "../components/feedback/Dialogs";
import { Toasts } from "../components/feedback/Toasts";
import { Onboarding } from "../screens/Onboarding";
import { Recovery } from "../screens/Recovery";
import { selectOfferReason } from "../store/slices/plan.slice";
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

/** The whole interface, over an open store. */
export const Shell = ({ store, device, initialState }) => {
  useLifecycle(store, device.clock);
  return (
    <CrashGuard>
      <Provider store={store}>
        <DeviceContext value={device}>
          <Toasts>
            <Dialogs>
              <Screens initialState={initialState} />
              <UpgradeWhenOffered />
            </Dialogs>
          </Toasts>
        </DeviceContext>
      </Provider>
    </CrashGuard>
  );
};
