import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { radii, space, tones } from "../../data/theme";
import { Icon } from "../controls/Icon";
import { Text } from "../controls/Text";

const SLOP = 12;
const TRIGGER = 80;
const REACH = 132;
const RETURN = { duration: 180 };

const panel = ({ icon, title, tone }, side) => (
  <View style={[styles.panel, { alignItems: side, backgroundColor: tones[tone].fill[1] }]}>
    <View style={styles.label}>
      <Icon name={icon} color={tones[tone].text} />
      <Text variant="smallStrong" centered color={tones[tone].text}>
        {title}
      </Text>
    </View>
  </View>
);

/**
 * Runs `right` or `left`, each `{ icon, title, tone, onSwipe }`, when swiped that way, and slides back. Screen readers
 * cannot swipe, so the children must offer the same actions as buttons. `children(atRest)` wraps each press handler
 * in `atRest`, because a browser ends a drag with a click. A phone needs a GestureHandlerRootView above it.
 *
 * Gesture Handler's Swipeable sets up far more for each row, which slows the opening of a list.
 */
export const SwipeRow = ({ right, left, testID, children }) => {
  const offset = useSharedValue(0);
  const [moving, setMoving] = useState(false);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const act = (toRight) => (toRight ? right : left).onSwipe();
  const atRest = (onPress) => () => !moving && onPress();

  const pan = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => {
      scheduleOnRN(setMoving, true);
    })
    .onUpdate(({ translationX }) => {
      offset.set(Math.max(-REACH, Math.min(REACH, translationX)));
    })
    .onEnd(({ translationX }, released) => {
      if (released && Math.abs(translationX) >= TRIGGER) scheduleOnRN(act, translationX > 0);
      offset.set(
        withTiming(0, RETURN, (finished) => {
          if (finished) scheduleOnRN(setMoving, false);
        })
      );
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.row}>
        {moving && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.panels]}>
            {panel(right, "flex-start")}
            {panel(left, "flex-end")}
          </View>
        )}
        <Animated.View style={sliding}>{children(atRest)}</Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  row: { overflow: "hidden", borderRadius: radii.card },
  panels: { flexDirection: "row" },
  panel: { flex: 1, justifyContent: "center" },
  label: { width: REACH, alignItems: "center", padding: space.sm },
});
