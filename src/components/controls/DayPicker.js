import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { colors } from "../../data/theme";
import { dateAt, dayOf } from "../../utils/days";
import { Sheet } from "../feedback/Sheet";
import { Button } from "./Button";
import { usePickerRange } from "./usePickerRange";

/** Open while mounted. Calls `onPick(day)` and then `onClose()`, or `onClose()` alone. */
export const DayPicker = ({ title, value, min, max, onPick, onClose }) => {
  const { t, i18n } = useTranslation();
  const { start, ...range } = usePickerRange(value, min, max);
  const [day, setDay] = useState(dayOf(start));
  const confirm = () => {
    onPick(day);
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose} footer={<Button title={t("common.done")} onPress={confirm} />}>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="light"
        accentColor={colors.accent}
        locale={i18n.language}
        value={dateAt(day)}
        onValueChange={(_, date) => setDay(dayOf(date))}
        {...range}
      />
    </Sheet>
  );
};
