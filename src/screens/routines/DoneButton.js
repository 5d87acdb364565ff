import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Button } from "../../components/controls/Button";
import { selectToday } from "../../store/slices/app.slice";
import { completeRoutine } from "../../store/slices/routines.slice";
import { useLogging } from "../hooks/useLogging";

/** It never toggles, so a double tap cannot take a routine back. `compact` is for a row among other routines. */
export const DoneButton = ({ routine: { slot, day, done }, compact }) => {
  const { t } = useTranslation();
  const logging = useLogging();
  const isToday = useSelector(selectToday) === day;
  const title = t(isToday ? "planning.routines.doneToday" : "planning.routines.doneThatDay");
  return (
    <Button
      compact={compact}
      kind={done ? "blush" : "primary"}
      icon={done && !compact ? "check-circle" : undefined}
      title={title}
      label={compact ? `${title}: ${t(`planning.routines.names.${slot}`)}` : title}
      onPress={() => logging.many(completeRoutine(slot, day))}
    />
  );
};
