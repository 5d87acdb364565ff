import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, radii, space } from "../../data/theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { oneLineInput } from "./Text";

export const SEARCH_HEIGHT = 48;

/** White on a blush header, or `outlined` on the page. */
export const SearchBox = ({ value, onChangeText, onFocus, outlined, style }) => {
  const { t } = useTranslation();
  return (
    <View style={[styles.box, outlined && styles.outlined, style]}>
      <Icon name="magnify" color={colors.accent} />
      <TextInput
        aria-label={t("common.search")}
        placeholder={t("common.search")}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        style={[oneLineInput, styles.input]}
      />
      {!!value && (
        <IconButton icon="close" iconSize={20} label={t("common.clearText")} onPress={() => onChangeText("")} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  outlined: { borderWidth: 1, borderColor: colors.border },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SEARCH_HEIGHT,
    paddingHorizontal: space.sm,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
