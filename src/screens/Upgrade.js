import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { useErrorText } from "../components/app/useErrorText";
import { useFormat } from "../components/app/useFormat";
import { Button } from "../components/controls/Button";
import { FieldError } from "../components/controls/FieldError";
import { Icon } from "../components/controls/Icon";
import { Row } from "../components/controls/Row";
import { Text } from "../components/controls/Text";
import { useToast } from "../components/feedback/Toasts";
import { Column } from "../components/layout/Column";
import { DraggableSheet } from "../components/plan/DraggableSheet";
import { colors, space } from "../data/theme";
import { FREE_PRODUCT_LIMIT } from "../rules/plan";
import { fetchOffers, purchase, restorePurchases, upgradeClosed } from "../store/slices/plan.slice";

const BENEFITS = ["unlimited", "planning", "shopping", "keeping"];

export const Upgrade = ({ reason }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const dispatch = useDispatch();
  const toast = useToast();
  const [offers, setOffers] = useState([]);
  const [problem, setProblem] = useState(null);
  const [busy, setBusy] = useState(false);
  const close = () => dispatch(upgradeClosed());

  useEffect(() => {
    dispatch(fetchOffers()).then(setOffers, setProblem);
  }, [dispatch]);

  const settle = async (thunk) => {
    setBusy(true);
    setProblem(null);
    const entitlement = await dispatch(thunk).catch(setProblem);
    setBusy(false);
    if (entitlement?.tier === "free") setProblem({ key: "plan.nothingToRestore" });
    if (entitlement?.tier !== "paid") return;
    close();
    toast({ message: t("plan.unlocked") });
  };

  return (
    <DraggableSheet title={t("plan.upgrade")} onClose={close}>
      <Column style={styles.content}>
        {reason !== "general" && (
          <Text variant="strong" color={colors.accent}>
            {reason === "unlimitedProducts"
              ? t("plan.limitReached", { limit: FREE_PRODUCT_LIMIT })
              : t("plan.featureIsPaid", { feature: t(`plan.features.${reason}`) })}
          </Text>
        )}
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="check" size={20} color={colors.accent} />
            <Text variant="small" style={styles.benefitText}>
              {t(`plan.benefits.${benefit}`)}
            </Text>
          </View>
        ))}
        {offers.map(({ kind, priceMinor, currency }) => {
          const price = t(`plan.prices.${kind}`, { price: format.money(priceMinor, currency) });
          return (
            <Row
              key={kind}
              title={t(`plan.kinds.${kind}`)}
              subtitle={price}
              label={t(`plan.kinds.${kind}`)}
              accessibilityHint={price}
              disabled={busy}
              onPress={() => settle(purchase(kind))}
            />
          );
        })}
        <FieldError message={errorText(problem)} />
        <Text variant="caption" muted centered>
          {t("plan.noCharge")}
        </Text>
        <Button kind="link" title={t("plan.restore")} disabled={busy} onPress={() => settle(restorePurchases())} />
      </Column>
    </DraggableSheet>
  );
};

const styles = StyleSheet.create({
  content: { gap: space.sm },
  benefit: { flexDirection: "row", gap: space.sm },
  benefitText: { flex: 1 },
});
