import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Button } from "../../components/controls/Button";
import { HeatNote } from "../../components/storage/HeatNote";
import { isOpened } from "../../rules/product";
import { hideHintToday } from "../../store/heatActions";
import { selectIsWarmPlace } from "../../store/slices/places.slice";
import { useAttempt } from "../hooks/useAttempt";
import { useHeatHint } from "../hooks/useHeatHint";
import { useMoveProducts } from "../hooks/useMoveProducts";

export const HeatHint = ({ product }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const move = useMoveProducts();
  const isAtRisk = useSelector((state) => isOpened(product) && selectIsWarmPlace(state, product.storage));
  const hint = useHeatHint(isAtRisk ? 1 : 0, [product.storage]);
  if (!hint) return null;

  return (
    <HeatNote
      level={hint.level}
      title={hint.title}
      message={t(`heat.hint.${hint.level}Advice`, { place: product.storage })}
      label={hint.label}
      onPress={() => navigation.navigate("Storage")}
    >
      <Button kind="link" title={t("heat.hint.hide")} onPress={() => attempt(hideHintToday())} />
      <Button kind="link" title={t("heat.move.action")} onPress={() => move([product.id])} />
    </HeatNote>
  );
};
