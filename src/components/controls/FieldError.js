import { StyleSheet, View } from "react-native";
import { colors, space } from "../../data/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

export const FieldError = ({ message }) =>
  !!message && (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle-outline" size={18} color={colors.danger} />
      <Text variant="small" color={colors.danger} style={styles.message}>
        {message}
      </Text>
    </View>
  );

const styles = StyleSheet.create({
  error: { flexDirection: "row", gap: space.xs },
  message: { flex: 1 },
});
