import { useCallback } from "react";
import { useTranslation } from "react-i18next";

/** Words a rule's `{ key, values }` problem or a Refusal. Any other error gets the general message. */
export const useErrorText = () => {
  const { t } = useTranslation();
  return useCallback((error) => (error ? t(error.key ?? "common.failed", error.values) : undefined), [t]);
};
