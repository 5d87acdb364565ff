import { useRef } from "react";

const DOUBLE_TAP_MS = 400;
const FINGER_WIDTH = 24;

let lastTap = null;

// A browser counts clicks itself, in `detail`. A phone gives only where and when. A browser's touches are left alone,
// because it counts the separate taps of a script as one run.
const followsLastTap = ({ detail, pointerType, pageX, pageY }, at) =>
  (detail === undefined || (detail > 1 && pointerType !== "touch")) &&
  at - lastTap.at < DOUBLE_TAP_MS &&
  Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < FINGER_WIDTH;

/**
 * Wraps `onPress` to ignore the second half of a double tap when the first half put this control under the finger,
 * as "Save" does with "Log use". Fast taps on one control all count.
 */
export const useSingleTap = (onPress) => {
  const control = useRef(null);
  return (event) => {
    const touch = event?.nativeEvent ?? {};
    const at = touch.timestamp ?? touch.timeStamp;
    if (lastTap && lastTap.control !== control && followsLastTap(touch, at)) return undefined;
    lastTap = touch.pageX ? { control, at, pageX: touch.pageX, pageY: touch.pageY } : null;
    return onPress?.(event);
  };
};
