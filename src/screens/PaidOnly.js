import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { Button } from "../components/controls/Button";
import { EmptyState } from "../components/feedback/EmptyState";
import { Screen } from "../components/layout/Screen";
import { upgradeOffered } from "../store/slices/plan.slice";

/** Stands in for a paid screen on the free plan. */
export const PaidOnly = ({ feature }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const focused = useIsFocused();

  useEffect(() => {
    if (focused) dispatch(upgradeOffered(feature));
  }, [dispatch, feature, focused]);

  return (
    <Screen title={t(`plan.features.${feature}`)}>
      <EmptyState icon="star-four-points-outline" title={t("plan.paidOnly")} message={t("plan.keptForYou")}>
        <Button title={t("plan.seePlans")} onPress={() => dispatch(upgradeOffered(feature))} />
      </EmptyState>
    </Screen>
  );
};
