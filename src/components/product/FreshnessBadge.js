import { useTranslation } from "react-i18next";
import { freshnessOf } from "../../rules/useBy";
import { Badge } from "../feedback/Badge";

const TONES = { fresh: "good", soon: "warn", due: "bad" };

const freshnessText = (t, { state, daysLeft }) =>
  daysLeft > 0 ? t("common.days", { count: daysLeft }) : t(`common.freshness.${state}`);

export const FreshnessBadge = ({ product, today }) => {
  const { t } = useTranslation();
  const freshness = freshnessOf(product, today);
  return (
    <>
      <Badge tone={TONES[freshness.state]} title={freshnessText(t, freshness)} />
      {product.status === "unopened" && freshness.daysLeft !== null && <Badge title={t("common.freshness.unopened")} />}
    </>
  );
};
