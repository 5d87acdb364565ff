import { StyleSheet, View } from "react-native";
import { radii, space, tones } from "../../data/theme";
import { Icon } from "../controls/Icon";
import { Text } from "../controls/Text";
import { Touchable } from "../controls/Touchable";
import { Gradient } from "./Gradient";

/** A note in a tone of the theme. With `onPress` its words are a button. `children` go beneath them. */
export const Banner = ({ tone = "quiet", icon, title, message, label, onPress, style, children }) => {
  const { text } = tones[tone];
  const Body = onPress ? Touchable : View;
  return (
    <Gradient tone={tone} style={[styles.banner, style]}>
      <Body style={styles.body} {...(onPress && { onPress, label })}>
        {icon && <Icon name={icon} color={text} />}
        <View style={styles.words}>
          {!!title && (
            <Text variant="strong" color={text}>
              {title}
            </Text>
          )}
          {!!message && (
            <Text variant="small" color={text}>
              {message}
            </Text>
          )}
        </View>
        {onPress && <Icon name="arrow-top-right" size={20} color={text} />}
      </Body>
      {children}
    </Gradient>
  );
};

const styles = StyleSheet.create({
  banner: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm + 2, borderRadius: radii.card },
  body: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
});
