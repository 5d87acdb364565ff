import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ColorPicker, { HueSlider, Panel1 } from "reanimated-color-picker";
import { PAINTS } from "../../data/artwork";
import { radii, sizes, space } from "../../data/theme";

export const ColorMixer = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <ColorPicker
      value={value ?? PAINTS.rose}
      onCompleteJS={({ hex }) => onChange(hex.slice(0, 7).toLowerCase())}
      sliderThickness={sizes.target}
      thumbSize={sizes.icon + space.sm}
      thumbShape="circle"
      boundedThumb
      colorAnnouncementFormat="hex"
      style={styles.mixer}
    >
      <Panel1 accessibilityLabel={t("shades.depth")} accessibilityHint={t("shades.depthHint")} style={styles.panel} />
      <HueSlider accessibilityLabel={t("shades.hue")} style={styles.hue} />
    </ColorPicker>
  );
};

const styles = StyleSheet.create({
  mixer: { gap: space.md },
  panel: { height: 200, borderRadius: radii.card },
  hue: { borderRadius: radii.card },
});
