import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, radii, sizes, space } from "../../data/theme";
import { Touchable } from "../controls/Touchable";
import { Photo, sizeInFrame } from "./Photo";
import { PhotoViewer } from "./PhotoViewer";

// Room for the buttons that the screen lays over the top corners.
const SIDE_ROOM = space.gutter + sizes.target + space.sm;
const DOT = 7;

/** A product's photos to swipe through, or its drawing. A tap opens the photo full screen. */
export const Gallery = ({ product, photos, height }) => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const pager = useRef(null);
  const [page, setPage] = useState(0);
  const [viewer, setViewer] = useState({ isOpen: false, index: 0 });

  // After the viewer has gone, since a browser scrolls back to the photo that opened it.
  useEffect(() => {
    if (!viewer.isOpen) pager.current?.scrollTo({ x: viewer.index * width, animated: false });
  }, [viewer, width]);

  if (photos.length === 0) return <Photo product={product} style={[styles.drawing, { width: height, height }]} />;

  const hasDots = photos.length > 1;
  const frame = { width: width - 2 * SIDE_ROOM, height: height - (hasDots ? DOT + space.sm : 0) };

  return (
    <View style={{ height }}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        scrollEnabled={hasDots}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            label={t("photos.view", { number: index + 1, total: photos.length })}
            onPress={() => setViewer({ isOpen: true, index })}
            style={[styles.page, { width, height: frame.height }]}
          >
            <Photo
              photo={photo}
              product={product}
              style={[sizeInFrame(photo, frame), !photo.isolated && styles.card]}
            />
          </Touchable>
        ))}
      </ScrollView>
      {hasDots && (
        <View aria-hidden style={styles.dots}>
          {photos.map(({ id }, index) => (
            <View key={id} style={[styles.dot, index === Math.min(page, photos.length - 1) && styles.currentDot]} />
          ))}
        </View>
      )}
      {viewer.isOpen && (
        <PhotoViewer
          product={product}
          photos={photos}
          startAt={viewer.index}
          onClose={(index) => setViewer({ isOpen: false, index })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  drawing: { alignSelf: "center" },
  page: { alignItems: "center", justifyContent: "center" },
  card: { borderRadius: radii.header },
  dots: { flexDirection: "row", justifyContent: "center", gap: space.xs },
  dot: { width: DOT, height: DOT, borderRadius: radii.round, backgroundColor: colors.page },
  currentDot: { width: DOT * 2.5, backgroundColor: colors.ink },
});
