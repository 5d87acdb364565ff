import { useEffect, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedReaction, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { keepInFrame, readSwipe, TAP_ZOOM, UNZOOMED, zoomAt } from "../../rules/zoom";

/**
 * One set of gestures for zooming and paging, so that the two never fight over a drag: it pans an enlarged picture,
 * and otherwise slides the pages and reports the swipe.
 */
export const useZoomPager = ({ index, picture, frame, onSwipe }) => {
  const view = useSharedValue(UNZOOMED);
  const page = useSharedValue(index);
  const isPaging = useSharedValue(false);
  const [isZoomed, setZoomed] = useState(false);

  useEffect(() => {
    view.set(UNZOOMED);
    page.set(withTiming(index));
  }, [index, page, view]);

  useAnimatedReaction(
    () => view.get().scale > 1,
    (zoomed, before) => zoomed !== before && scheduleOnRN(setZoomed, zoomed)
  );

  const toggleZoomAt = (focus) => {
    "worklet";
    view.set(withTiming(view.get().scale > 1 ? UNZOOMED : zoomAt(UNZOOMED, TAP_ZOOM, focus, picture, frame)));
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    isPaging.set(false);
    view.set(zoomAt(view.get(), view.get().scale * scaleChange, { x: focalX, y: focalY }, picture, frame));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => isPaging.set(numberOfPointers === 1 && view.get().scale === 1))
    .onChange(({ changeX, changeY, translationX }) => {
      const { scale, x, y } = view.get();
      if (isPaging.get()) page.set(index - translationX / frame.width);
      else view.set(keepInFrame({ scale, x: x + changeX, y: y + changeY }, picture, frame));
    })
    .onEnd((event, finished) => {
      page.set(withTiming(index));
      if (finished && isPaging.get()) scheduleOnRN(onSwipe, readSwipe(event, frame));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }, finished) => finished && toggleZoomAt({ x, y }));

  return {
    isZoomed,
    toggleZoom: () => toggleZoomAt({ x: frame.width / 2, y: frame.height / 2 }),
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    pagesStyle: useAnimatedStyle(() => ({ transform: [{ translateX: -page.get() * frame.width }] })),
    zoomStyle: useAnimatedStyle(() => {
      const { scale, x, y } = view.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
  };
};
