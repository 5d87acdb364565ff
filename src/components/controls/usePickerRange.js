import { dateAt, dayOf } from "../../utils/days";
import { useDevice } from "../app/DeviceContext";

/** The dates a native picker needs. It starts on the value, else today, kept within the range. */
export const usePickerRange = (value, min, max) => {
  const { clock } = useDevice();
  const wanted = value ?? dayOf(clock.now());
  const earliest = min && !(min > max) ? min : null;
  return {
    start: dateAt(wanted > max ? max : wanted < earliest ? earliest : wanted),
    minimumDate: earliest ? dateAt(earliest, 0) : undefined,
    maximumDate: max ? dateAt(max, 23) : undefined,
  };
};
