import { StyleSheet, View } from "react-native";
import { space } from "../../data/theme";
import { Text } from "../controls/Text";

/** A large temperature with a few small lines beside it. */
export const Readout = ({ temperature, lines }) => (
  <View accessible style={styles.readout}>
    <Text variant="display" maxFontSizeMultiplier={1.3}>
      {temperature}
    </Text>
    <View style={styles.lines}>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="small">
          {line}
        </Text>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  readout: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.lg },
  lines: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
