import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../data/theme";
import { Icon } from "../controls/Icon";

const circle = (diameter) => ({ width: diameter, height: diameter });

/** An icon among blush circles, the picture of onboarding and of every empty state. */
export const Circles = ({ icon, size = 120 }) => (
  <View aria-hidden style={[styles.picture, circle(size * 1.4)]}>
    <View style={[styles.circle, styles.above, circle(size * 0.62)]} />
    <View style={[styles.circle, styles.below, circle(size * 0.34)]} />
    <View style={[styles.circle, styles.main, circle(size)]}>
      <Icon name={icon} size={size * 0.42} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  picture: { alignItems: "center", justifyContent: "center" },
  circle: { borderRadius: radii.round, backgroundColor: colors.row },
  above: { position: "absolute", top: 0, right: 0 },
  below: { position: "absolute", bottom: "6%", left: 0 },
  main: { alignItems: "center", justifyContent: "center", backgroundColor: colors.blush },
});
