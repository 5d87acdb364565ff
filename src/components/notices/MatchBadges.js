import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../data/theme";
import { Badge } from "../feedback/Badge";

export const MatchBadges = ({ basis, isNew }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.badges}>
      {isNew && <Badge tone="bad" title={t("notices.new")} />}
      <Badge tone="warn" title={t(`notices.basis.${basis}`)} />
    </View>
  );
};

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: space.xs, paddingVertical: space.xs },
});
