import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useDevice } from "../../components/app/DeviceContext";
import { useFormat } from "../../components/app/useFormat";
import { degreesShown, UNIT_SYMBOLS } from "../../rules/temperature";
import { selectSettings } from "../../store/slices/settings.slice";

/** The chosen unit, else the phone's, and `degrees(tempC)`, which writes a temperature in it. */
export const useTemperature = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const device = useDevice();
  const chosen = useSelector((state) => selectSettings(state).temperatureUnit);
  const unit = chosen ?? device.getLocales()[0]?.temperatureUnit ?? "celsius";
  const symbol = UNIT_SYMBOLS[unit];
  const degrees = (tempC) => t("heat.degrees", { value: format.number(degreesShown(tempC, unit), 1), symbol });
  return { unit, symbol, degrees };
};
