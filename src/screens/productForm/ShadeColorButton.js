import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/controls/Icon";
import { Touchable } from "../../components/controls/Touchable";
import { useAsk } from "../../components/feedback/Dialogs";
import { Swatch } from "../../components/photos/Swatch";
import { sizes, space } from "../../data/theme";
import { ShadeColorDialog } from "./ShadeColorDialog";

/** The swatch and dropper at the end of the Shade field. `value` is `#rrggbb` or null. */
export const ShadeColorButton = ({ value, onChange, photos }) => {
  const { t } = useTranslation();
  const ask = useAsk();

  const choose = async () => {
    const color = await ask.custom(ShadeColorDialog, { value, photos: photos ?? [] });
    if (color !== undefined) onChange(color);
  };

  return (
    <Touchable
      label={value ? t("shades.changeColor", { color: value }) : t("shades.pickColor")}
      onPress={choose}
      style={styles.button}
    >
      <Swatch color={value} size={sizes.icon + space.xs} />
      <Icon name="eyedropper-variant" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: space.xs, paddingHorizontal: space.md },
});
