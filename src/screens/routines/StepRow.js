import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/controls/IconButton";
import { Tick } from "../../components/controls/Tick";
import { exchangeSteps, removeStep } from "../../store/slices/routines.slice";
import { useAttempt } from "../hooks/useAttempt";
import { useUndoable } from "../hooks/useUndoable";
import { ProductRow } from "../shared/ProductRow";

export const StepRow = ({ routine: { slot, steps, uses }, index, editing }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const undoable = useUndoable();
  const product = steps[index];
  const { id, name } = product;
  const logged = uses.some(({ productId }) => productId === id);
  const title = t("planning.routines.step", { number: index + 1, name });

  if (!editing) {
    return (
      <ProductRow
        product={product}
        title={title}
        label={logged ? t("planning.routines.stepLogged", { number: index + 1, name }) : undefined}
        end={logged ? <Tick checked /> : undefined}
        onPress={() => navigation.navigate("Product", { id })}
      />
    );
  }

  const mover = (icon, key, neighbour) => (
    <IconButton
      icon={icon}
      label={t(key, { name })}
      disabled={!neighbour}
      onPress={() => attempt(exchangeSteps(slot, id, neighbour.id))}
    />
  );

  return (
    <ProductRow
      product={product}
      title={title}
      leading={null}
      actions={
        <>
          {mover("arrow-up", "planning.routines.moveUp", steps[index - 1])}
          {mover("arrow-down", "planning.routines.moveDown", steps[index + 1])}
          <IconButton
            icon="close"
            label={t("planning.removeProduct", { name })}
            onPress={() => undoable(removeStep(slot, id), () => t("planning.removed", { name }))}
          />
        </>
      }
    />
  );
};
