import { useTranslation } from "react-i18next";
import { Row } from "../../components/controls/Row";
import { SLOT_ICONS } from "../../rules/routines";
import { DoneButton } from "./DoneButton";
import { useRoutine } from "./useRoutine";

export const RoutineShortcut = ({ slot, day }) => {
  const { t } = useTranslation();
  const routine = useRoutine(slot, day);
  const { steps, done } = routine;
  return (
    <Row
      quiet={!done}
      icon={SLOT_ICONS[slot]}
      title={t(`planning.routines.tabs.${slot}`)}
      subtitle={t(done ? "planning.routines.stepsLogged" : "planning.routines.steps", { count: steps.length })}
      actions={<DoneButton compact routine={routine} />}
    />
  );
};
