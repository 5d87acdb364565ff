import { useTranslation } from "react-i18next";
import { useAsk } from "../../components/feedback/Dialogs";
import { useToast } from "../../components/feedback/Toasts";
import { turnOnHeatCheck } from "../../store/heatActions";
import { useAttempt } from "./useAttempt";

/** Gives a function that explains what is sent, then asks for location. `title` and `intro` lead up to that. */
export const useHeatSwitch = () => {
  const { t } = useTranslation();
  const ask = useAsk();
  const toast = useToast();
  const attempt = useAttempt();
  return async ({ title = t("heat.settings.explainTitle"), intro } = {}) => {
    const message = [intro, t("heat.settings.explain")].filter(Boolean).join("\n\n");
    if (!(await ask.confirm({ title, message, confirm: t("heat.settings.turnOn"), cancel: t("common.notNow") })))
      return;
    const { ok, value: isOn } = await attempt(turnOnHeatCheck());
    if (ok) toast({ message: t(isOn ? "heat.settings.turnedOn" : "heat.settings.denied"), failed: !isOn });
  };
};
