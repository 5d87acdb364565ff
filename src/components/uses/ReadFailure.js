import { useTranslation } from "react-i18next";
import { Banner } from "../feedback/Banner";

export const ReadFailure = ({ onRetry }) => {
  const { t } = useTranslation();
  return (
    <Banner
      tone="bad"
      icon="alert-circle-outline"
      title={t("uses.unreadable")}
      message={t("common.retry")}
      onPress={onRetry}
    />
  );
};
