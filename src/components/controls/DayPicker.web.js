import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isDay } from "../../utils/days";
import { useFormat } from "../app/useFormat";
import { Sheet } from "../feedback/Sheet";
import { Button } from "./Button";
import { DateField } from "./DateField";

export const DayPicker = ({ title, value, min, max, onPick, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [day, setDay] = useState(value);
  const [error, setError] = useState(null);
  // A typed date can fall outside the range that the browser's calendar offers.
  const confirm = () => {
    if (!isDay(day)) return setError(t("problems.date"));
    if (day > max) return setError(t("problems.dayTooLate", { day: format.day(max) }));
    if (day < min) return setError(t("problems.dayTooEarly", { day: format.day(min) }));
    onPick(day);
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose} footer={<Button title={t("common.done")} onPress={confirm} />}>
      <DateField
        label={t("common.date")}
        value={day}
        onChange={setDay}
        min={min}
        max={max}
        error={error}
        optional={false}
      />
    </Sheet>
  );
};
