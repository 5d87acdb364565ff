import { StyleSheet } from "react-native";
import { typography } from "../../data/theme";
import { useFormat } from "../app/useFormat";
import { Text } from "../controls/Text";
import { textScale } from "../controls/textScale";

// Seven names share the width of a phone, so they follow the text size only this far.
const scale = Math.min(textScale, 1.3);

export const WeekdayName = ({ day, style, ...text }) => (
  <Text variant="caption" centered numberOfLines={1} allowFontScaling={false} style={[styles.name, style]} {...text}>
    {useFormat().day(day, "shortWeekday")}
  </Text>
);

const styles = StyleSheet.create({
  name: { fontSize: typography.caption.fontSize * scale, lineHeight: typography.caption.lineHeight * scale },
});
