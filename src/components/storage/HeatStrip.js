import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { radii, space, tones } from "../../data/theme";
import { Icon } from "../controls/Icon";
import { Text } from "../controls/Text";
import { textScale } from "../controls/textScale";
import { Touchable } from "../controls/Touchable";
import { lookOf } from "./heatLook";

/** The slim note above a list. `action` stands beside its words, or under them where there is no room. */
export const HeatStrip = ({ level, title, message, label, onPress, action }) => {
  const { tone, icon } = lookOf(level);
  const { text, fill } = tones[tone];
  return (
    <LinearGradient colors={fill} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.strip}>
      <Touchable label={label} onPress={onPress} style={styles.body}>
        <Icon name={icon} color={text} />
        <View style={styles.words}>
          <Text variant={level === "hot" ? "strong" : "smallStrong"} color={text}>
            {title}
          </Text>
          {!!message && (
            <Text variant="caption" color={text}>
              {message}
            </Text>
          )}
        </View>
      </Touchable>
      {action}
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderRadius: radii.card,
  },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180 * textScale,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
