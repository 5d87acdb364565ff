import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../data/theme";
import { IconButton } from "../controls/IconButton";
import { Text } from "../controls/Text";

export const SheetTitle = ({ title, onClose }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <Text variant="subheading" heading={2} numberOfLines={3} style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label={t("common.close")} onPress={onClose} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", paddingLeft: space.gutter, paddingRight: space.md },
  title: { flex: 1 },
});
