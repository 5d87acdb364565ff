import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, radii, sizes, space } from "../../data/theme";
import { Photo, sizeInFrame } from "../photos/Photo";
import { PhotoStrip } from "../photos/PhotoStrip";

const MARKER = 36;
const SHARE_OF_HEIGHT = 0.38;

/** Reports the photo and the point, from 0 to 1, that was tapped, and rings it in `color`. */
export const PhotoDropper = ({ photos, color, onPick }) => {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [index, setIndex] = useState(0);
  const [mark, setMark] = useState(null);

  const photo = photos[index];
  const size = sizeInFrame(photo, {
    width: Math.min(window.width, sizes.column) - 2 * space.gutter,
    height: window.height * SHARE_OF_HEIGHT,
  });

  // A phone gives a location and a mouse an offset. A key gives neither, and means the centre.
  const pick = ({ nativeEvent }) => {
    const x = nativeEvent.locationX ?? nativeEvent.offsetX;
    const y = nativeEvent.locationY ?? nativeEvent.offsetY;
    const point = x == null ? { x: 0.5, y: 0.5 } : { x: x / size.width, y: y / size.height };
    setMark({ ...point, index });
    onPick(photo, point);
  };

  return (
    <View style={styles.dropper}>
      <Pressable role="button" aria-label={t("shades.pickFromPhoto")} onPress={pick}>
        <Photo photo={photo} style={[styles.photo, size]} />
        {mark?.index === index && (
          <View
            style={[styles.marker, { left: mark.x * size.width, top: mark.y * size.height, backgroundColor: color }]}
          />
        )}
      </Pressable>
      {photos.length > 1 && (
        <PhotoStrip photos={photos} size={sizes.target} selectedIndex={index} onSelect={setIndex} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  dropper: { alignItems: "center", gap: space.sm },
  photo: { borderRadius: radii.card, backgroundColor: colors.row },
  marker: {
    position: "absolute",
    width: MARKER,
    height: MARKER,
    margin: -MARKER / 2,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.surface,
    outlineWidth: 1,
    outlineStyle: "solid",
    outlineColor: colors.ink,
    pointerEvents: "none",
  },
});
