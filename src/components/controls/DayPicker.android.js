import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { dayOf } from "../../utils/days";
import { usePickerRange } from "./usePickerRange";

export const DayPicker = ({ value, min, max, onPick, onClose }) => {
  const { start, ...range } = usePickerRange(value, min, max);
  // Opened once: the component form would reset the user's choice each time its parent renders.
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "date",
      value: start,
      ...range,
      onValueChange: (_, date) => {
        onPick(dayOf(date));
        onClose();
      },
      onDismiss: onClose,
    })
  );
  useEffect(() => {
    open();
  }, []);
  return null;
};
