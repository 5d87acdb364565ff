import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useFormat } from "../../components/app/useFormat";
import { IconButton } from "../../components/controls/IconButton";
import { Row } from "../../components/controls/Row";
import { useAsk } from "../../components/feedback/Dialogs";
import { DayDialog } from "../../components/uses/DayDialog";
import { selectToday } from "../../store/slices/app.slice";
import { moveUse, removeUses } from "../../store/usageActions";
import { dayOf } from "../../utils/days";
import { useUndoable } from "../hooks/useUndoable";

export const UseRow = ({ use, name }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const ask = useAsk();
  const undoable = useUndoable();
  const today = useSelector(selectToday);

  const day = format.day(use.day);
  const loggedOn = dayOf(use.usedAt);
  const time = format.time(use.usedAt);
  const origin = loggedOn === use.day ? use.source : `${use.source}On`;

  const changeDay = async () => {
    const chosen = await ask.custom(DayDialog, { title: t("uses.history.changeDay"), value: use.day, max: today });
    if (chosen && chosen !== use.day)
      await undoable(moveUse(use.id, chosen), () => t("uses.toast.moved", { day: format.day(chosen) }));
  };
  const remove = () => undoable(removeUses([use.id]), () => t("uses.toast.removed", { name }));

  return (
    <Row
      title={day}
      subtitle={t(`uses.history.${origin}`, { time, day: format.day(loggedOn, "short") })}
      actions={
        <>
          <IconButton
            icon="calendar-edit"
            iconSize={20}
            label={t("uses.history.changeDayOf", { day, time })}
            onPress={changeDay}
          />
          <IconButton
            icon="trash-can-outline"
            iconSize={20}
            label={t("uses.history.delete", { day, time })}
            onPress={remove}
          />
        </>
      }
    />
  );
};
