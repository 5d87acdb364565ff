import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDevice } from "../../components/app/DeviceContext";
import { useFormat } from "../../components/app/useFormat";
import { IconButton } from "../../components/controls/IconButton";
import { Text } from "../../components/controls/Text";
import { Calendar } from "../../components/uses/Calendar";
import { space } from "../../data/theme";
import { firstDayOf, shiftMonth, weeksOf } from "../../rules/calendar";
import { monthOf } from "../../utils/days";

const MONDAY = 2;

export const MonthCalendar = ({ month, counts, today, selected, onMonth, onDay }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const device = useDevice();
  // The phone numbers weekdays from 1 for Sunday.
  const weeks = useMemo(() => weeksOf(month, (device.getCalendars()[0]?.firstWeekday ?? MONDAY) - 1), [month, device]);
  const count = weeks.flat().reduce((sum, day) => sum + (day.startsWith(month) ? (counts[day] ?? 0) : 0), 0);
  return (
    <View style={styles.month}>
      <View style={styles.bar}>
        <IconButton
          icon="chevron-left"
          label={t("uses.history.earlier")}
          onPress={() => onMonth(shiftMonth(month, -1))}
        />
        <View style={styles.title}>
          <Text variant="subheading" heading={2} centered>
            {format.day(firstDayOf(month), "month")}
          </Text>
          <Text variant="small" muted centered>
            {t("common.uses", { count })}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          label={t("uses.history.later")}
          disabled={month >= monthOf(today)}
          onPress={() => onMonth(shiftMonth(month, 1))}
        />
      </View>
      <Calendar weeks={weeks} month={month} counts={counts} today={today} selected={selected} onPress={onDay} />
    </View>
  );
};

const styles = StyleSheet.create({
  month: { gap: space.sm },
  bar: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
});
