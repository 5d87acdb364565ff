import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Button } from "../../components/controls/Button";
import { selectToday } from "../../store/slices/app.slice";
import { completeRoutine } from "../../store/slices/routines.slice";
import { removeUses } from "../../store/usageActions";
import { useLogging } from "../hooks/useLogging";
import { useUndoable } from "../hooks/useUndoable";

/** Logs a routine, or takes its uses back once it is done. `compact` is for a row among other routines. */
export const DoneButton = ({ routine: { slot, day, uses, done }, compact }) => {
  const { t } = useTranslation();
  const logging = useLogging();
  const undoable = useUndoable();
  const isToday = useSelector(selectToday) === day;

  const log = () => logging.many(completeRoutine(slot, day));
  const takeBack = () =>
    undoable(removeUses(uses.map(({ id }) => id)), (result) =>
      t("planning.routines.takenBack", { count: result.uses.length })
    );

  const title = t(`planning.routines.${done ? "takeBack" : isToday ? "doneToday" : "doneThatDay"}`);
  return (
    <Button
      compact={compact}
      kind={done ? "blush" : "primary"}
      title={title}
      label={compact ? `${title}: ${t(`planning.routines.names.${slot}`)}` : title}
      onPress={done ? takeBack : log}
    />
  );
};
