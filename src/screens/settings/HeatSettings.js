import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Choices } from "../../components/controls/Choices";
import { SwitchRow } from "../../components/controls/SwitchRow";
import { Banner } from "../../components/feedback/Banner";
import { Section } from "../../components/layout/Section";
import { TEMPERATURE_UNITS } from "../../rules/temperature";
import { HOT_C } from "../../rules/weather";
import { turnOffHeatCheck } from "../../store/heatActions";
import { saveSettings, selectSettings } from "../../store/slices/settings.slice";
import { useAttempt } from "../hooks/useAttempt";
import { useHeatSwitch } from "../hooks/useHeatSwitch";
import { useTemperature } from "../hooks/useTemperature";
import { PhoneSettingsLink } from "../storage/PhoneSettingsLink";

export const HeatSettings = () => {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const turnOn = useHeatSwitch();
  const { unit, degrees } = useTemperature();
  const { heatCheck, locationDenied } = useSelector(selectSettings);
  return (
    <Section title={t("heat.settings.title")}>
      <SwitchRow
        icon="thermometer"
        title={t("heat.settings.switch")}
        subtitle={t("heat.settings.about", { threshold: degrees(HOT_C) })}
        value={heatCheck}
        onChange={(on) => (on ? turnOn() : attempt(turnOffHeatCheck()))}
      />
      {!heatCheck && locationDenied && (
        <Banner icon="map-marker-off-outline" message={t("heat.noReading.denied.message")}>
          <PhoneSettingsLink />
        </Banner>
      )}
      <Choices
        fill
        label={t("heat.settings.unit")}
        options={TEMPERATURE_UNITS.map((value) => ({ value, title: t(`heat.units.${value}`) }))}
        value={unit}
        onChange={(temperatureUnit) => attempt(saveSettings({ temperatureUnit }))}
      />
    </Section>
  );
};
