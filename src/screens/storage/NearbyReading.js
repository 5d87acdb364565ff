import { useTranslation } from "react-i18next";
import { useDevice } from "../../components/app/DeviceContext";
import { useFormat } from "../../components/app/useFormat";
import { Readout } from "../../components/storage/Readout";
import { useTemperature } from "../hooks/useTemperature";

const KM_PER_MILE = 1.609344;

const ageText = (t, ms) => {
  const minutes = Math.floor(ms / 60_000);
  if (minutes < 1) return t("heat.reading.justNow");
  if (minutes < 60) return t("heat.reading.minutesAgo", { minutes });
  return t("heat.reading.hoursAgo", { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
};

export const NearbyReading = ({ reading: { tempC, observedAt, distanceKm, high }, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { degrees, unit } = useTemperature();
  const isDemo = useDevice().space === "demo";
  const age = ageText(t, now - observedAt);
  const [withDistance, distance] =
    unit === "fahrenheit"
      ? ["heat.reading.withMiles", distanceKm / KM_PER_MILE]
      : ["heat.reading.withKilometres", distanceKm];
  return (
    <Readout
      temperature={degrees(tempC)}
      lines={[
        distanceKm == null ? age : t(withDistance, { age, distance: format.number(Math.max(1, distance)) }),
        high && t("heat.reading.high", { temperature: degrees(high.tempC) }),
        isDemo && t("heat.reading.invented"),
      ]}
    />
  );
};
