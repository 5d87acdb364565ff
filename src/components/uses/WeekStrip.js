import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../data/theme";
import { useFormat } from "../app/useFormat";
import { Text } from "../controls/Text";
import { Touchable } from "../controls/Touchable";
import { WeekdayName } from "./WeekdayName";
import { weekRow } from "./weekRow";

/** `counts` says how many products were used on each of `days`. */
export const WeekStrip = ({ days, counts, selected, onSelect }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View role="radiogroup" aria-label={t("uses.today.week")} style={weekRow}>
      {days.map((day, index) => {
        const isSelected = day === selected;
        const color = isSelected ? colors.onInk : colors.ink;
        const label = t("uses.today.dayWithProducts", { day: format.day(day, "long"), count: counts[index] });
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={isSelected}
            label={label}
            onPress={() => onSelect(day)}
            style={styles.target}
          >
            <View style={[styles.day, isSelected && styles.selected]}>
              <WeekdayName day={day} color={color} />
              <Text variant="strong" color={color} maxFontSizeMultiplier={1.6}>
                {Number(day.slice(8))}
              </Text>
              <View
                style={[
                  styles.dot,
                  counts[index] > 0 && { backgroundColor: isSelected ? colors.blush : colors.accent },
                ]}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  target: { flex: 1, paddingHorizontal: 2 },
  day: { alignItems: "center", paddingVertical: space.xs + 1, borderRadius: radii.card, backgroundColor: colors.page },
  selected: { backgroundColor: colors.ink },
  dot: { width: 4, height: 4, borderRadius: radii.round },
});
