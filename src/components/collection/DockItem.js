import { StyleSheet, View } from "react-native";
import { space } from "../../data/theme";
import { CountDot } from "../controls/CountDot";
import { Icon } from "../controls/Icon";
import { Text } from "../controls/Text";
import { Touchable } from "../controls/Touchable";

export const DockItem = ({ icon, title, count, ...props }) => (
  <Touchable label={title} style={styles.item} {...props}>
    <View>
      <Icon name={icon} />
      <CountDot count={count} style={styles.count} />
    </View>
    <Text variant="caption" centered style={styles.title}>
      {title}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: "center", justifyContent: "center", paddingVertical: space.xs },
  count: { top: -space.xs, right: "auto", left: space.lg },
  title: { maxWidth: "100%" },
});
