import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors } from "../../data/theme";
import { IconButton } from "../controls/IconButton";

const RATINGS = [1, 2, 3, 4, 5];

export const Stars = ({ label, value, onChange }) => {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={styles.stars}>
      {RATINGS.map((rating) => (
        <IconButton
          key={rating}
          role="radio"
          aria-checked={rating === value}
          label={t("planning.rating.stars", { count: rating })}
          icon={rating <= value ? "star" : "star-outline"}
          iconSize={32}
          color={rating <= value ? colors.accent : colors.border}
          onPress={() => onChange(rating)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stars: { flexDirection: "row" },
});
