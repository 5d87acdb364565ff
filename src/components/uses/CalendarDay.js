import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../data/theme";
import { useFormat } from "../app/useFormat";
import { Text } from "../controls/Text";
import { Touchable } from "../controls/Touchable";

const Day = ({ day, count, selected, disabled, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const color = count > 0 ? colors.onInk : colors.ink;
  return (
    <Touchable
      label={t("uses.dayWithUses", { day: format.day(day, "long"), count })}
      disabled={disabled}
      onPress={() => onPress(day)}
      style={[styles.target, selected && styles.selected]}
    >
      <View style={[styles.day, count > 0 && styles.used]}>
        <Text variant={selected ? "smallStrong" : "small"} color={color} maxFontSizeMultiplier={1.5}>
          {Number(day.slice(8))}
        </Text>
        {count > 1 && (
          <Text
            variant="caption"
            color={colors.blush}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.repeats}
          >
            {`×${count}`}
          </Text>
        )}
      </View>
    </Touchable>
  );
};

export const CalendarDay = memo(Day);

const styles = StyleSheet.create({
  target: { flexGrow: 1, padding: 1, borderWidth: 2, borderColor: colors.clear, borderRadius: radii.control + 3 },
  selected: { borderColor: colors.ink },
  day: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    backgroundColor: colors.input,
  },
  used: { backgroundColor: colors.accent },
  repeats: { marginTop: -4 },
});
