import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../data/theme";

/** `value` runs from 0 to 1. */
export const ProgressBar = ({ value, label }) => {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    height: 10,
    alignSelf: "stretch",
    overflow: "hidden",
    borderRadius: radii.round,
    backgroundColor: colors.idle,
  },
  done: { height: "100%", borderRadius: radii.round, backgroundColor: colors.ink },
});
