import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, space } from "../../data/theme";

const HANDLE = 26;
const STEP = 5;
const KEY_STEPS = { ArrowDown: STEP, ArrowRight: STEP, ArrowUp: -STEP, ArrowLeft: -STEP, End: 100, Home: -100 };
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** A long list's colours in miniature. Tap or drag along it to go there. `percent` is how far down the list is. */
export const ColorRail = ({ stops, percent, onChange }) => {
  const { t } = useTranslation();
  const [travel, setTravel] = useState(0);
  const goTo = (wanted) => onChange(Math.max(0, Math.min(100, wanted)));
  const follow = ({ nativeEvent }) => goTo(((nativeEvent.locationY - HANDLE / 2) / travel) * 100);

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={t("shades.jump")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        goTo(percent + (nativeEvent.actionName === "increment" ? STEP : -STEP))
      }
      onKeyDown={({ key }) => key in KEY_STEPS && goTo(percent + KEY_STEPS[key])}
      onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.height - HANDLE)}
      onStartShouldSetResponder={() => travel > 0}
      onResponderTerminationRequest={() => false}
      onResponderGrant={follow}
      onResponderMove={follow}
      style={styles.rail}
    >
      <LinearGradient colors={stops} style={styles.track} />
      <View
        style={[
          styles.handle,
          { top: (travel * percent) / 100, backgroundColor: stops[Math.round((percent / 100) * (stops.length - 1))] },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  rail: {
    width: sizes.target,
    alignItems: "center",
    marginVertical: space.sm,
    userSelect: "none",
    touchAction: "none",
  },
  track: { flex: 1, width: space.md, marginVertical: space.sm, borderRadius: radii.round, pointerEvents: "none" },
  handle: {
    position: "absolute",
    width: HANDLE,
    height: HANDLE,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.ink,
    pointerEvents: "none",
  },
});
