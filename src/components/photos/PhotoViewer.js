import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, space } from "../../data/theme";
import { IconButton } from "../controls/IconButton";
import { Text } from "../controls/Text";
import { Overlay } from "../feedback/Overlay";
import { Photo, sizeInFrame } from "./Photo";
import { useZoomPager } from "./useZoomPager";

/** Photos full screen. Every gesture has a button too. `onClose` is given the index that was last shown. */
export const PhotoViewer = ({ product, photos, startAt, onClose }) => {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [wanted, setWanted] = useState(startAt);

  const frame = { width, height };
  const last = photos.length - 1;
  const index = Math.min(wanted, last);
  const position = t("photos.position", { number: index + 1, total: photos.length });
  const close = () => onClose(index);
  const turn = (step) => setWanted(Math.max(0, Math.min(last, index + step)));

  const { gesture, pagesStyle, zoomStyle, isZoomed, toggleZoom } = useZoomPager({
    index,
    frame,
    picture: sizeInFrame(photos[index], frame),
    onSwipe: (swipe) => (swipe === "close" ? close() : swipe && turn(swipe === "next" ? 1 : -1)),
  });

  const button = (icon, label, onPress, disabled) => (
    <IconButton icon={icon} label={label} fill={colors.blush} onPress={onPress} disabled={disabled} />
  );

  return (
    <Overlay label={product.name} onClose={close}>
      <GestureHandlerRootView style={styles.viewer}>
        <GestureDetector gesture={gesture}>
          <View accessible role="img" aria-label={position} collapsable={false} style={styles.stage}>
            <Animated.View style={[styles.pages, { width: width * photos.length }, pagesStyle]}>
              {photos.map((photo, at) => (
                <View key={photo.id} style={[styles.page, frame]}>
                  <Animated.View style={zoomStyle}>
                    {Math.abs(at - index) <= 1 && (
                      <Photo photo={photo} product={product} style={sizeInFrame(photo, frame)} />
                    )}
                  </Animated.View>
                </View>
              ))}
            </Animated.View>
          </View>
        </GestureDetector>
        <View style={[styles.bar, { top: insets.top + space.md }]}>
          {button("close", t("common.close"), close)}
          {isZoomed
            ? button("magnify-minus-outline", t("photos.zoomOut"), toggleZoom)
            : button("magnify-plus-outline", t("photos.zoomIn"), toggleZoom)}
        </View>
        {last > 0 && (
          <View style={[styles.bar, { bottom: insets.bottom + space.gutter }]}>
            {button("chevron-left", t("photos.previous"), () => turn(-1), index === 0)}
            <View style={styles.counter}>
              <Text variant="smallStrong" aria-live="polite">
                {position}
              </Text>
            </View>
            {button("chevron-right", t("photos.next"), () => turn(1), index === last)}
          </View>
        )}
      </GestureHandlerRootView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.page },
  stage: { flex: 1, overflow: "hidden" },
  pages: { flexDirection: "row" },
  page: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  bar: {
    position: "absolute",
    left: space.gutter,
    right: space.gutter,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  counter: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
});
