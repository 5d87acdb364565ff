import { StyleSheet } from "react-native";
import { radii, space, tones } from "../../data/theme";
import { Text } from "../controls/Text";
import { Gradient } from "./Gradient";

export const Badge = ({ title, tone = "quiet" }) => (
  <Gradient tone={tone} style={styles.badge}>
    <Text variant="captionStrong" color={tones[tone].text}>
      {title}
    </Text>
  </Gradient>
);

const styles = StyleSheet.create({
  badge: { maxWidth: "100%", paddingHorizontal: space.sm + 2, paddingVertical: 2, borderRadius: radii.card },
});
