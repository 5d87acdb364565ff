import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useFormat } from "../../components/app/useFormat";
import { Button } from "../../components/controls/Button";
import { Row } from "../../components/controls/Row";
import { useToast } from "../../components/feedback/Toasts";
import { Section } from "../../components/layout/Section";
import { FREE_PRODUCT_LIMIT } from "../../rules/plan";
import { restorePurchases, selectEntitlement, upgradeOffered } from "../../store/slices/plan.slice";
import { selectActiveCount } from "../../store/slices/products.slice";
import { dayOf } from "../../utils/days";
import { useAttempt } from "../hooks/useAttempt";

export const PlanSettings = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  const { tier, kind, expiresAt } = useSelector(selectEntitlement);
  const count = useSelector(selectActiveCount);

  const restore = async () => {
    const { ok, value } = await attempt(restorePurchases());
    if (ok) toast({ message: t(value.tier === "paid" ? "plan.restored" : "plan.nothingToRestore") });
  };

  return (
    <Section title={t("plan.title")}>
      {tier === "paid" ? (
        <Row
          icon="star-four-points-outline"
          title={t("plan.paidPlan")}
          subtitle={[t(`plan.kinds.${kind}`), expiresAt && t("plan.until", { day: format.day(dayOf(expiresAt)) })]
            .filter(Boolean)
            .join(" · ")}
        />
      ) : (
        <>
          <Row
            icon="lipstick"
            title={t("plan.freePlan")}
            subtitle={t("plan.usage", { used: count, limit: FREE_PRODUCT_LIMIT })}
          />
          <Button title={t("plan.upgrade")} onPress={() => dispatch(upgradeOffered())} />
        </>
      )}
      <Button kind="link" title={t("plan.restore")} onPress={restore} />
    </Section>
  );
};
