import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { radii, space, tones } from "../../data/theme";
import { Text } from "../controls/Text";

export const Badge = ({ title, tone = "quiet" }) => (
  <LinearGradient colors={tones[tone].fill} style={styles.badge}>
    <Text variant="captionStrong" color={tones[tone].text}>
      {title}
    </Text>
  </LinearGradient>
);

const styles = StyleSheet.create({
  badge: { maxWidth: "100%", paddingHorizontal: space.sm + 2, paddingVertical: 2, borderRadius: radii.card },
});
