import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { space } from "../../data/theme";
import { StripPhoto } from "./StripPhoto";

/**
 * Photos in a row, one of them selected. With `onMove(photo, place)` they can be reordered and the cover is marked.
 * It is its own gesture root, so that it works inside a sheet too.
 */
export const PhotoStrip = ({ photos, size, selectedIndex, onSelect, onMove }) => {
  const { t } = useTranslation();
  const isOrdered = !!onMove && photos.length > 1;
  return (
    <GestureHandlerRootView role="radiogroup" aria-label={t("photos.title")} style={styles.strip}>
      {photos.map((photo, index) => (
        <StripPhoto
          key={photo.id}
          photo={photo}
          index={index}
          total={photos.length}
          size={size}
          selected={index === selectedIndex}
          showsCover={isOrdered}
          onPress={() => onSelect(index)}
          onMove={isOrdered ? (to) => onMove(photo, to) : undefined}
        />
      ))}
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: "row", gap: space.sm },
});
