import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, radii, space } from "../../data/theme";
import { spellSyncKey } from "../../rules/syncKey";
import { Button } from "../controls/Button";
import { Text } from "../controls/Text";
import { Sheet } from "../feedback/Sheet";

export const KeySheet = ({ syncKey, onAnswer }) => {
  const { t } = useTranslation();
  const close = () => onAnswer(undefined);
  return (
    <Sheet title={t("sync.key.title")} onClose={close} footer={<Button title={t("common.done")} onPress={close} />}>
      <Text selectable centered variant="subheading" style={styles.key}>
        {spellSyncKey(syncKey)}
      </Text>
      <Text>{t("sync.key.message")}</Text>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  key: { padding: space.lg, borderRadius: radii.card, backgroundColor: colors.row, letterSpacing: 1 },
});
