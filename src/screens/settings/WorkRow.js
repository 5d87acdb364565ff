import { useTranslation } from "react-i18next";
import { Row } from "../../components/controls/Row";
import { Badge } from "../../components/feedback/Badge";

/** A row that starts long work, named by its title alone. `isLocked` marks it as part of the paid plan. */
export const WorkRow = ({ title, subtitle, isLocked, ...row }) => {
  const { t } = useTranslation();
  return (
    <Row
      title={title}
      subtitle={subtitle}
      label={title}
      accessibilityHint={isLocked ? t("plan.paidOnly") : subtitle}
      end={isLocked ? <Badge title={t("plan.paid")} /> : undefined}
      {...row}
    />
  );
};
