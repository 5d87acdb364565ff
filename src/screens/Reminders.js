import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSelector } from "react-redux";
import { useFormat } from "../components/app/useFormat";
import { EmptyState } from "../components/feedback/EmptyState";
import { Screen } from "../components/layout/Screen";
import { SectionedList } from "../components/planning/SectionedList";
import { splitAgenda } from "../rules/reminders";
import { selectToday } from "../store/slices/app.slice";
import { selectAgenda, selectNotifierProblem } from "../store/slices/reminders.slice";
import { NotifierBanner } from "./reminders/NotifierBanner";
import { ReminderRow } from "./reminders/ReminderRow";

const keyOf = ({ reminder }) => reminder.id;

export const Reminders = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useSelector(selectToday);
  const agenda = useSelector(selectAgenda);
  const problem = useSelector(selectNotifierProblem);

  const sections = useMemo(
    () =>
      Object.entries(splitAgenda(agenda, today)).map(([id, items]) => ({
        id,
        items,
        title: t(`reminders.sections.${id}`),
        aside: items.length > 0 && format.number(items.length),
        whenEmpty: id === "due" && agenda.length > 0 && t("reminders.nothingDue"),
      })),
    [agenda, today, t, format]
  );

  return (
    <Screen title={t("reminders.title")} scroll={false}>
      <GestureHandlerRootView>
        <SectionedList
          sections={sections}
          keyOf={keyOf}
          header={problem && <NotifierBanner problem={problem} />}
          empty={
            <EmptyState icon="bell-outline" title={t("reminders.emptyTitle")} message={t("reminders.emptyMessage")} />
          }
          renderItem={(entry) => <ReminderRow entry={entry} today={today} />}
        />
      </GestureHandlerRootView>
    </Screen>
  );
};
