import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useFormat } from "../app/useFormat";
import { DayPicker } from "./DayPicker";
import { IconButton } from "./IconButton";
import { SelectField } from "./SelectField";

/** `value`, `min` and `max` are days. `onChange` gets a day, or null when an `optional` field is cleared. */
export const DateField = ({ label, value, onChange, min, max, optional = true, ...frame }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const clearable = optional && !!value;
  return (
    <>
      <SelectField
        label={label}
        value={value && format.day(value)}
        placeholder={t("common.notSet")}
        icon={clearable ? null : "calendar-blank-outline"}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}
        trailing={
          clearable && (
            <IconButton
              icon="close"
              iconSize={20}
              label={t("common.clearField", { label })}
              onPress={() => onChange(null)}
            />
          )
        }
        {...frame}
      />
      {picking && (
        <DayPicker
          title={label}
          value={value}
          min={min}
          max={max}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};
