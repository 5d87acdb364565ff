import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, space } from "../../data/theme";
import { Text } from "../controls/Text";
import { ProgressBar } from "../feedback/ProgressBar";

/** A model reports nothing while it runs, so a spinner keeps moving when the bar cannot. */
export const JobProgress = ({ title, value }) => (
  <View style={styles.job}>
    <View style={styles.titleRow}>
      <ActivityIndicator aria-hidden color={colors.ink} />
      <Text aria-live="polite" style={styles.title}>
        {title}
      </Text>
    </View>
    <ProgressBar label={title} value={value} />
  </View>
);

const styles = StyleSheet.create({
  job: { gap: space.sm },
  titleRow: { flexDirection: "row", alignItems: "center", gap: space.sm },
  title: { flex: 1 },
});
