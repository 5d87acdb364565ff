import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../data/theme";
import { Icon } from "../controls/Icon";
import { Text } from "../controls/Text";

/** One half of a before-and-after pair. It shows `icon` until there is a picture. */
export const PreviewPane = ({ title, uri, icon, fill = colors.input }) => (
  <View style={styles.pane}>
    <View style={[styles.frame, { backgroundColor: fill }]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={title}
          accessible
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        icon && <Icon name={icon} size={40} color={colors.accent} />
      )}
    </View>
    <Text aria-hidden variant="small" muted centered>
      {title}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  pane: { flex: 1, gap: space.xs },
  frame: {
    aspectRatio: 3 / 4,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.card,
  },
});
