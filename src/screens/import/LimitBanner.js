import { useTranslation } from "react-i18next";
import { Button } from "../../components/controls/Button";
import { Banner } from "../../components/feedback/Banner";
import { SideBySide } from "../../components/layout/SideBySide";
import { FREE_PRODUCT_LIMIT } from "../../rules/plan";

export const LimitBanner = ({ room, onUpgrade, onKeepFirst }) => {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warn"
      icon="star-four-points-outline"
      title={room > 0 ? t("sheets.limit.room", { count: room }) : t("sheets.limit.full")}
      message={t(room > 0 ? "sheets.limit.message" : "plan.limitReached", { limit: FREE_PRODUCT_LIMIT })}
    >
      <SideBySide>
        <Button compact title={t("plan.upgrade")} onPress={onUpgrade} />
        {room > 0 && (
          <Button compact kind="pale" title={t("sheets.limit.keepFirst", { count: room })} onPress={onKeepFirst} />
        )}
      </SideBySide>
    </Banner>
  );
};
