import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { colors, radii, space } from "../../data/theme";
import { Icon } from "../controls/Icon";
import { Touchable } from "../controls/Touchable";
import { Thumbnail } from "./Thumbnail";

const HOLD_MS = 250;
const LIFT = 1.1;

/** One photo of a strip. With `onMove` it can be held and dragged, which reports the place it was dropped on. */
export const StripPhoto = ({ photo, index, total, size, selected, showsCover, onPress, onMove }) => {
  const { t } = useTranslation();
  const dragged = useSharedValue(null);
  const step = size + space.sm;
  const isCover = showsCover && index === 0;

  const drag = Gesture.Pan()
    .enabled(!!onMove)
    .activateAfterLongPress(HOLD_MS)
    .onStart(() => dragged.set(0))
    .onUpdate(({ translationX }) =>
      dragged.set(Math.max(-index * step, Math.min((total - 1 - index) * step, translationX)))
    )
    .onEnd((_, dropped) => dropped && scheduleOnRN(onMove, index + Math.round(dragged.get() / step)))
    .onFinalize(() => dragged.set(null));

  const lifted = useAnimatedStyle(() => ({
    zIndex: dragged.get() == null ? 0 : 1,
    transform: [{ translateX: dragged.get() ?? 0 }, { scale: dragged.get() == null ? 1 : LIFT }],
  }));

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View style={lifted}>
        <Touchable
          role="radio"
          aria-checked={selected}
          label={t(isCover ? "photos.coverPosition" : "photos.position", { number: index + 1, total })}
          onPress={onPress}
        >
          <Thumbnail photo={photo} size={size} style={styles.photo} />
          {selected && total > 1 && <View style={[StyleSheet.absoluteFill, styles.ring]} />}
          {isCover && (
            <View style={styles.cover}>
              <Icon name="star" size={14} color={colors.onInk} />
            </View>
          )}
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  photo: { backgroundColor: colors.page },
  ring: { borderRadius: radii.card, borderWidth: 2.5, borderColor: colors.ink },
  cover: {
    position: "absolute",
    left: 0,
    bottom: 0,
    padding: space.xs,
    borderTopRightRadius: radii.control,
    borderBottomLeftRadius: radii.card,
    backgroundColor: colors.ink,
  },
});
