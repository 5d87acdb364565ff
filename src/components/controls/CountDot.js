import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../data/theme";
import { Text } from "./Text";

const MOST_SHOWN = 99;

/** A small number on the corner of its parent. Nothing shows for zero. */
export const CountDot = ({ count, style }) =>
  count > 0 && (
    <View aria-hidden style={[styles.dot, style]}>
      <Text variant="captionStrong" color={colors.onInk} maxFontSizeMultiplier={1.2}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );

const styles = StyleSheet.create({
  dot: {
    position: "absolute",
    top: 0,
    right: 0,
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
