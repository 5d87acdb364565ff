import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../data/theme";
import { useFormat } from "../app/useFormat";
import { Icon } from "../controls/Icon";
import { Text } from "../controls/Text";
import { ProgressBar } from "../feedback/ProgressBar";

/** `progress` comes from `goalProgress`. */
export const GoalBar = ({ product, progress: { target, left, share }, small, editable }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const cost = format.costPerUse(product, target);
  return (
    <View style={styles.goal}>
      <View style={styles.words}>
        <Text variant={small ? "small" : "strong"} muted={small}>
          {`${t("uses.goal.ofUses", { count: target })} `}
          {editable && <Icon name="pencil-outline" size={16} color={colors.accent} />}
        </Text>
        <Text variant="small" muted>
          {t(small || product.priceMinor == null ? "uses.goal.left" : "uses.goal.leftWithCost", { count: left, cost })}
        </Text>
      </View>
      <ProgressBar value={share} label={t("uses.goal.progress")} />
    </View>
  );
};

const styles = StyleSheet.create({
  goal: { gap: space.xs, paddingBottom: space.xs },
  words: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: space.md,
  },
});
