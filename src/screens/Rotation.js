import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useDevice } from "../components/app/DeviceContext";
import { Text } from "../components/controls/Text";
import { List } from "../components/layout/List";
import { Screen } from "../components/layout/Screen";
import { selectToday } from "../store/slices/app.slice";
import { selectRotation } from "../store/slices/rotation.slice";
import { addDays, weekdayOf } from "../utils/days";
import { RotationDay } from "./rotation/RotationDay";

export const Rotation = () => {
  const { t } = useTranslation();
  const device = useDevice();
  const today = useSelector(selectToday);
  const rotation = useSelector(selectRotation);

  // The phone counts from 1 for Sunday, and some browsers do not say.
  const firstWeekday = (device.getCalendars()[0]?.firstWeekday ?? 2) - 1;
  const week = rotation.map((_, index) => {
    const weekday = (firstWeekday + index) % 7;
    return { id: String(weekday), day: addDays(today, weekday - weekdayOf(today)), picks: rotation[weekday] };
  });

  return (
    <Screen title={t("planning.rotation.title")} scroll={false}>
      <List
        data={week}
        header={
          <Text variant="small" muted>
            {t("planning.rotation.about")}
          </Text>
        }
        renderItem={({ item: { day, picks } }) => <RotationDay day={day} picks={picks} isToday={day === today} />}
      />
    </Screen>
  );
};
