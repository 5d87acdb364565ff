import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useFormat } from "../components/app/useFormat";
import { IconButton } from "../components/controls/IconButton";
import { Busy } from "../components/feedback/Busy";
import { useAsk } from "../components/feedback/Dialogs";
import { Screen } from "../components/layout/Screen";
import { DayDialog } from "../components/uses/DayDialog";
import { ReadFailure } from "../components/uses/ReadFailure";
import { weekHolding } from "../rules/calendar";
import { selectToday } from "../store/slices/app.slice";
import { selectActiveCount } from "../store/slices/products.slice";
import { selectOutsideChanges } from "../store/slices/uses.slice";
import { readDay } from "../store/usageQueries";
import { addDays } from "../utils/days";
import { useStoredValue } from "./hooks/useStoredValue";
import { DayList } from "./today/DayList";
import { Week } from "./today/Week";

export const Today = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const ask = useAsk();
  const today = useSelector(selectToday);
  // Null follows the date, so the screen turns over at midnight.
  const [picked, setPicked] = useState(null);
  const day = picked && picked < today ? picked : today;
  const pick = (chosen) => setPicked(chosen < today ? chosen : null);
  const askDay = async () =>
    pick((await ask.custom(DayDialog, { title: t("uses.today.pickDay"), value: day, max: today })) ?? day);

  const week = useMemo(() => weekHolding(day, today), [day, today]);

  // Ticking does not read the day again, which is what keeps the rows still under the finger.
  const revision = useSelector((state) => `${selectOutsideChanges(state)} ${selectActiveCount(state)}`);
  const {
    value: reading,
    failed,
    retry,
  } = useStoredValue(
    useMemo(() => readDay(day, week), [day, week]),
    revision
  );

  const titles = { [today]: t("uses.today.title"), [addDays(today, -1)]: t("uses.today.yesterday") };
  return (
    <Screen
      title={titles[day] ?? format.day(day)}
      scroll={failed}
      right={<IconButton icon="calendar-month-outline" label={t("uses.today.pickDay")} onPress={askDay} />}
      top={<Week days={week} day={day} today={today} onSelect={pick} />}
    >
      {failed ? <ReadFailure onRetry={retry} /> : reading ? <DayList reading={reading} today={today} /> : <Busy />}
    </Screen>
  );
};
