import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CATEGORIES, CATEGORY_ICONS } from "../../data/categories";
import { colors, radii, sizes, space } from "../../data/theme";
import { ChipRow } from "../controls/ChipRow";
import { Icon } from "../controls/Icon";
import { Text } from "../controls/Text";
import { Touchable } from "../controls/Touchable";

export const CategoryCircles = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <ChipRow scroll role="radiogroup" aria-label={t("common.fields.category")}>
      {[null, ...CATEGORIES].map((category) => (
        <Touchable
          key={category}
          role="radio"
          aria-checked={category === value}
          onPress={() => onChange(category)}
          style={styles.choice}
        >
          <View style={[styles.circle, category === value && styles.chosen]}>
            <Icon name={CATEGORY_ICONS[category] ?? "view-grid-outline"} />
          </View>
          <Text variant="caption">{t(category ? `common.categories.${category}` : "common.all")}</Text>
        </Touchable>
      ))}
    </ChipRow>
  );
};

const styles = StyleSheet.create({
  choice: { alignItems: "center", gap: space.xs },
  circle: {
    width: sizes.control + space.xs,
    height: sizes.control + space.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.row,
  },
  chosen: { borderWidth: 2, borderColor: colors.ink, backgroundColor: colors.blush },
});
