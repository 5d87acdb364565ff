import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, space } from "../../data/theme";
import { Text } from "../controls/Text";
import { ProgressBar } from "./ProgressBar";

/** A spinner, or a bar when `progress` is known. */
export const Busy = ({ message, progress }) => {
  const { t } = useTranslation();
  const label = message ?? t("common.loading");
  return (
    <View style={styles.busy}>
      {progress == null ? (
        <ActivityIndicator aria-label={label} size="large" color={colors.accent} />
      ) : (
        <ProgressBar value={progress} label={label} />
      )}
      {!!message && (
        <Text muted centered>
          {message}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  busy: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.md, paddingVertical: space.xl },
});
