import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useDevice } from "../components/app/DeviceContext";
import { Button } from "../components/controls/Button";
import { Choices } from "../components/controls/Choices";
import { EmptyState } from "../components/feedback/EmptyState";
import { Screen } from "../components/layout/Screen";
import { Section } from "../components/layout/Section";
import { SLOT_ICONS, SLOTS, slotAt } from "../rules/routines";
import { selectToday } from "../store/slices/app.slice";
import { addSteps } from "../store/slices/routines.slice";
import { removeUses } from "../store/usageActions";
import { useAttempt } from "./hooks/useAttempt";
import { usePickProducts } from "./hooks/usePickProducts";
import { useUndoable } from "./hooks/useUndoable";
import { DoneButton } from "./routines/DoneButton";
import { StepRow } from "./routines/StepRow";
import { useRoutine } from "./routines/useRoutine";

export const Routines = () => {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const attempt = useAttempt();
  const undoable = useUndoable();
  const pickProducts = usePickProducts();
  const [slot, setSlot] = useState(() => slotAt(clock.now()));
  const [editing, setEditing] = useState(false);
  const routine = useRoutine(slot, useSelector(selectToday));
  const { steps, uses, done } = routine;

  const add = async () => {
    const ids = await pickProducts(t("planning.routines.pick"), steps);
    if (ids.length > 0) attempt(addSteps(slot, ids));
  };

  const takeBack = () =>
    undoable(removeUses(uses.map(({ id }) => id)), (result) =>
      t("planning.routines.takenBack", { count: result.uses.length })
    );

  return (
    <Screen title={t("planning.routines.title")} footer={steps.length > 0 && <DoneButton routine={routine} />}>
      <Choices
        tabs
        label={t("planning.routines.title")}
        options={SLOTS.map((value) => ({
          value,
          icon: SLOT_ICONS[value],
          title: t(`planning.routines.tabs.${value}`),
        }))}
        value={slot}
        onChange={setSlot}
      />
      {steps.length === 0 ? (
        <EmptyState
          icon={SLOT_ICONS[slot]}
          title={t(`planning.routines.emptyTitle.${slot}`)}
          message={t("planning.routines.emptyMessage")}
        >
          <Button title={t("planning.routines.add")} onPress={add} />
        </EmptyState>
      ) : (
        <Section
          title={t(done ? "planning.routines.stepsLogged" : "planning.routines.steps", { count: steps.length })}
          action={
            <Button
              kind="link"
              title={t(editing ? "planning.routines.stopEditing" : "planning.routines.edit")}
              onPress={() => setEditing(!editing)}
            />
          }
        >
          {steps.map(({ id }, index) => (
            <StepRow key={id} routine={routine} index={index} editing={editing} />
          ))}
          <Button kind="quiet" icon="plus" title={t("planning.routines.add")} onPress={add} />
          {uses.length > 0 && <Button kind="link" title={t("planning.routines.takeBack")} onPress={takeBack} />}
        </Section>
      )}
    </Screen>
  );
};
