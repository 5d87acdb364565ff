import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useSelector } from "react-redux";
import { useDevice } from "../../components/app/DeviceContext";
import { selectWeather } from "../../store/slices/heat.slice";

const MINUTE_MS = 60_000;

const followTime = (onChange) => {
  const timer = setInterval(onChange, MINUTE_MS);
  const returning = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(timer);
    returning.remove();
  };
};

/** `{ reading, level, now }`, kept to the minute so that a reading ages and expires on an open screen. */
export const useWeather = () => {
  const { clock } = useDevice();
  const now = useSyncExternalStore(followTime, () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS);
  return { ...useSelector((state) => selectWeather(state, now)), now };
};
