import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAsk } from "../../components/feedback/Dialogs";
import { parseTemperature } from "../../rules/temperature";
import { AIR_RANGE_C } from "../../rules/weather";
import { useTemperature } from "../hooks/useTemperature";

/** A reading typed by hand. It lives in the screen alone, so it reaches neither the hint nor the history. */
export const useTypedTemperature = () => {
  const { t } = useTranslation();
  const ask = useAsk();
  const { unit, symbol, degrees } = useTemperature();
  const [typed, setTyped] = useState(null);
  const invalid = {
    key: "heat.byHand.invalid",
    values: { min: degrees(AIR_RANGE_C.min), max: degrees(AIR_RANGE_C.max) },
  };

  const type = async () => {
    const text = await ask.prompt({
      title: t("heat.byHand.title"),
      message: t("heat.byHand.message"),
      label: t("heat.byHand.label", { symbol }),
      confirm: t("heat.byHand.confirm"),
      inputMode: "decimal",
      validate: (entry) => (parseTemperature(entry, unit) == null ? invalid : null),
    });
    if (text) setTyped({ tempC: parseTemperature(text, unit) });
    return !!text;
  };

  return { typed, type, clear: () => setTyped(null) };
};
