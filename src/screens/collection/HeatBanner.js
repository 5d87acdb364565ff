import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Button } from "../../components/controls/Button";
import { HeatNote } from "../../components/storage/HeatNote";
import { hideHintToday } from "../../store/heatActions";
import { selectPlacesAtRisk, selectWasJustDenied } from "../../store/slices/heat.slice";
import { selectSettings } from "../../store/slices/settings.slice";
import { useAttempt } from "../hooks/useAttempt";
import { useHeatHint } from "../hooks/useHeatHint";

const NO_PLACES = [];

// Most people have the check off, and launch should not sort their products into places for nothing.
const selectWatchedPlaces = (state) => (selectSettings(state).heatCheck ? selectPlacesAtRisk(state) : NO_PLACES);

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
    <HeatNote
      level={hint?.level}
      title={hint?.title}
      message={hint ? hint.products : t("heat.settings.denied")}
      label={hint?.label}
      onPress={() => navigation.navigate("Storage")}
    >
      <Button kind="link" title={t("heat.hint.hide")} onPress={() => attempt(hideHintToday())} />
    </HeatNote>
  );
};
