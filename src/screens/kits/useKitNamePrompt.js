import { useTranslation } from "react-i18next";
import { useAsk } from "../../components/feedback/Dialogs";

/** Asks for a kit's name until `save(name)` accepts it. The record's own rule refuses an empty or long one. */
export const useKitNamePrompt = () => {
  const { t } = useTranslation();
  const ask = useAsk();
  return (options) =>
    ask.prompt({ label: t("planning.kits.name"), placeholder: t("planning.kits.example"), ...options });
};
