import { useCallback, useEffect, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedReaction, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { keepInFrame, readSwipe, TAP_ZOOM, UNZOOMED, zoomAt } from "../../rules/zoom";

const TAP_SLOP = 24;

/** `view` is where the picture is going, so that a drag during a glide carries on from the glide's end. */
const useView = () => {
  const view = useSharedValue(UNZOOMED);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const show = useCallback(
    (next, glides) => {
      "worklet";
      view.set(next);
      scale.set(glides ? withTiming(next.scale) : next.scale);
      x.set(glides ? withTiming(next.x) : next.x);
      y.set(glides ? withTiming(next.y) : next.y);
    },
    [view, scale, x, y]
  );

  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return { view, show, style };
};

/**
 * One set of gestures for zooming and paging, so that the two never fight over a drag: it pans an enlarged picture,
 * and otherwise slides the pages and reports the swipe.
 */
export const useZoomPager = ({ index, picture, frame, onSwipe }) => {
  const { view, show, style: zoomStyle } = useView();
  const page = useSharedValue(index);
  const isPaging = useSharedValue(false);
  const [isZoomed, setZoomed] = useState(false);

  useEffect(() => {
    show(UNZOOMED, false);
    page.set(withTiming(index));
  }, [index, page, show]);

  useAnimatedReaction(
    () => view.get().scale > 1,
    (zoomed, before) => zoomed !== before && scheduleOnRN(setZoomed, zoomed)
  );

  const toggleZoomAt = (focus) => {
    "worklet";
    show(view.get().scale > 1 ? UNZOOMED : zoomAt(UNZOOMED, TAP_ZOOM, focus, picture, frame), true);
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    isPaging.set(false);
    show(zoomAt(view.get(), view.get().scale * scaleChange, { x: focalX, y: focalY }, picture, frame), false);
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => isPaging.set(numberOfPointers === 1 && view.get().scale === 1))
    .onChange(({ changeX, changeY, translationX }) => {
      const { scale, x, y } = view.get();
      if (isPaging.get()) page.set(index - translationX / frame.width);
      else show(keepInFrame({ scale, x: x + changeX, y: y + changeY }, picture, frame), false);
    })
    .onEnd((event, finished) => {
      page.set(withTiming(index));
      if (finished && isPaging.get()) scheduleOnRN(onSwipe, readSwipe(event, frame));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_SLOP)
    .onEnd(({ x, y }, finished) => finished && toggleZoomAt({ x, y }));

  return {
    isZoomed,
    toggleZoom: () => toggleZoomAt({ x: frame.width / 2, y: frame.height / 2 }),
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    pagesStyle: useAnimatedStyle(() => ({ transform: [{ translateX: -page.get() * frame.width }] })),
    zoomStyle,
  };
};
