import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { SwipeDirection } from "react-native-gesture-handler/ReanimatedSwipeable";
import { radii, space, tones } from "../../data/theme";
import { Icon } from "../controls/Icon";
import { Text } from "../controls/Text";

const PANEL_WIDTH = 132;

const panel = ({ icon, title, tone }) => (
  <View aria-hidden style={[styles.panel, { backgroundColor: tones[tone].fill[1] }]}>
    <Icon name={icon} color={tones[tone].text} />
    <Text variant="smallStrong" centered color={tones[tone].text}>
      {title}
    </Text>
  </View>
);

/**
 * Runs `right` or `left`, each `{ icon, title, tone, onSwipe }`, when swiped that way, then springs back. Screen
 * readers cannot swipe, so the children must offer the same actions as buttons. `children(atRest)` wraps each press
 * handler in `atRest`, because a browser ends a drag with a click.
 */
export const SwipeRow = ({ right, left, children }) => {
  const row = useRef(null);
  const [moving, setMoving] = useState(false);
  const atRest = (onPress) => () => !moving && onPress();
  const act = (direction) => {
    row.current?.close();
    (direction === SwipeDirection.RIGHT ? right : left).onSwipe();
  };
  return (
    <Swipeable
      ref={row}
      overshootFriction={8}
      renderLeftActions={() => panel(right)}
      renderRightActions={() => panel(left)}
      onSwipeableWillOpen={act}
      onSwipeableOpenStartDrag={() => setMoving(true)}
      onSwipeableClose={() => setMoving(false)}
      containerStyle={styles.row}
    >
      {children(atRest)}
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  row: { borderRadius: radii.card },
  panel: {
    width: PANEL_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    padding: space.sm,
    borderRadius: radii.card,
  },
});
