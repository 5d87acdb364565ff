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
 * readers cannot swipe, so the children must offer the same actions as buttons.
 */
export const SwipeRow = ({ right, left, children }) => {
  const row = useRef(null);
  // A browser would otherwise end a drag with a click on the row.
  const [dragging, setDragging] = useState(false);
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
      onSwipeableOpenStartDrag={() => setDragging(true)}
      onSwipeableWillClose={() => setDragging(false)}
      containerStyle={styles.row}
    >
      <View style={dragging && styles.untouchable}>{children}</View>
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  row: { borderRadius: radii.card },
  untouchable: { pointerEvents: "none" },
  panel: {
    width: PANEL_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    padding: space.sm,
    borderRadius: radii.card,
  },
});
