import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { Row } from "../../../components/controls/Row";
import { Touchable } from "../../../components/controls/Touchable";
import { Banner } from "../../../components/feedback/Banner";
import { useAsk } from "../../../components/feedback/Dialogs";
import { GoalBar } from "../../../components/uses/GoalBar";
import { GoalDialog } from "../../../components/uses/GoalDialog";
import { isActive } from "../../../rules/product";
import { goalProgress, NO_GOAL } from "../../../rules/uses";
import { updateProduct } from "../../../store/productActions";
import { selectUseCount } from "../../../store/slices/uses.slice";
import { useUndoable } from "../../hooks/useUndoable";

export const Goal = ({ product }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const ask = useAsk();
  const undoable = useUndoable();
  const count = useSelector((state) => selectUseCount(state, product.id));
  const progress = goalProgress(product, count);
  const isOpenEnded = isActive(product);

  const edit = async () => {
    const save = (fields) => dispatch(updateProduct(product.id, fields));
    const answer = await ask.custom(GoalDialog, { product, count, save });
    if (answer === "remove") await undoable(updateProduct(product.id, NO_GOAL), () => t("uses.goal.removed"));
  };

  if (progress?.left === 0) {
    return (
      <Banner
        tone="good"
        icon="star-four-points"
        title={t("uses.goal.reached")}
        message={t(isOpenEnded ? "uses.goal.setNext" : "common.uses", { count: progress.target })}
        onPress={isOpenEnded ? edit : undefined}
      />
    );
  }
  if (!isOpenEnded) return null;
  if (!progress)
    return <Row icon="flag-outline" title={t("uses.goal.set")} subtitle={t("uses.goal.setHint")} onPress={edit} />;
  return (
    <Touchable accessibilityHint={t("uses.goal.change")} onPress={edit} style={styles.goal}>
      <GoalBar product={product} progress={progress} editable />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  goal: { justifyContent: "center" },
});
