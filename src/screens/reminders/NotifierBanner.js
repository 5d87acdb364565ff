import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { Banner } from "../../components/feedback/Banner";
import { allowNotifications } from "../../store/reminderActions";
import { useAttempt } from "../hooks/useAttempt";

const CAN_BE_ALLOWED = ["askable", "denied"];

export const NotifierBanner = ({ problem }) => {
  const { t } = useTranslation();
  const attempt = useAttempt();
  return (
    <Banner
      tone={problem === "unavailable" ? "quiet" : "warn"}
      icon="bell-off-outline"
      title={t(`reminders.notifier.${problem}.title`)}
      message={t(`reminders.notifier.${problem}.message`)}
    >
      {CAN_BE_ALLOWED.includes(problem) && (
        <Button
          compact
          title={t(`reminders.notifier.${problem}.action`)}
          onPress={() => attempt(allowNotifications())}
        />
      )}
    </Banner>
  );
};
