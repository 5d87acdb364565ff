import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Button } from "../../components/controls/Button";
import { HeatStrip } from "../../components/storage/HeatStrip";
import { hideHintToday } from "../../store/heatActions";
import { selectHeat, selectPlacesAtRisk, selectWasJustDenied } from "../../store/slices/heat.slice";
import { useAttempt } from "../hooks/useAttempt";
import { useHeatHint } from "../hooks/useHeatHint";

const NO_PLACES = [];

// A reading arrives after the first rows, so launch never waits for products to be sorted into places.
const selectWatchedPlaces = (state) => (selectHeat(state).reading ? selectPlacesAtRisk(state) : NO_PLACES);

export const HeatBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const places = useSelector(selectWatchedPlaces);
  const wasDenied = useSelector(selectWasJustDenied);
  const hint = useHeatHint(
    places.reduce((count, { opened }) => count + opened.length, 0),
    places.map(({ name }) => name)
  );
  if (!hint && !wasDenied) return null;

  return (
    <HeatStrip
      level={hint?.level}
      title={hint ? hint.title : t("heat.settings.denied")}
      message={hint?.products}
      label={hint?.label}
      onPress={() => navigation.navigate("Storage")}
      action={<Button kind="link" title={t("heat.hint.hide")} onPress={() => attempt(hideHintToday())} />}
    />
  );
};
