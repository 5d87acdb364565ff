import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../data/theme";
import { Row } from "./Row";

const KNOB = 24;

/** The whole row is the switch, which gives it a full-size target. */
export const SwitchRow = ({ title, subtitle, value, onChange, ...props }) => (
  <Row
    role="switch"
    label={title}
    accessibilityHint={subtitle}
    aria-checked={!!value}
    title={title}
    subtitle={subtitle}
    onPress={() => onChange(!value)}
    end={
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    }
    {...props}
  />
);

const styles = StyleSheet.create({
  track: { width: 2 * KNOB + 2, padding: 3, borderRadius: radii.round, backgroundColor: colors.border },
  on: { alignItems: "flex-end", backgroundColor: colors.ink },
  knob: { width: KNOB, height: KNOB, borderRadius: radii.round, backgroundColor: colors.surface },
});
