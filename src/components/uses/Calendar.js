import { StyleSheet, View } from "react-native";
import { CalendarDay } from "./CalendarDay";
import { WeekdayName } from "./WeekdayName";
import { weekRow } from "./weekRow";

/** Rows of seven days, filled where `counts[day]` has uses. With `month`, days outside it are left blank. */
export const Calendar = ({ weeks, month = "", counts, today, selected, onPress }) => (
  <View>
    <View aria-hidden style={weekRow}>
      {weeks[0].map((day) => (
        <WeekdayName key={day} day={day} muted style={styles.cell} />
      ))}
    </View>
    {weeks.map((week) => (
      <View key={week[0]} style={weekRow}>
        {week.map((day) => (
          <View key={day} style={styles.cell}>
            {day.startsWith(month) && (
              <CalendarDay
                day={day}
                count={counts[day] ?? 0}
                selected={day === selected}
                disabled={day > today}
                onPress={onPress}
              />
            )}
          </View>
        ))}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  cell: { flex: 1 },
});
