import { useTranslation } from "react-i18next";
import { HOT_C } from "../../rules/weather";
import { claimHeatOffer } from "../../store/heatActions";
import { useAttempt } from "./useAttempt";
import { useHeatSwitch } from "./useHeatSwitch";
import { useTemperature } from "./useTemperature";

/** `offer(storage)` offers the heat check the first time that something is put in a car or bathroom. */
export const useHeatOffer = () => {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const turnOn = useHeatSwitch();
  const { degrees } = useTemperature();
  return async (storage) => {
    if (!(await attempt(claimHeatOffer(storage))).value) return;
    await turnOn({
      title: t("heat.settings.offerTitle", { place: storage }),
      intro: t("heat.settings.offer", { threshold: degrees(HOT_C) }),
    });
  };
};
