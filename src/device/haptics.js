import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

// Android's own feedback constants need no vibration permission and follow the user's touch settings.
const play = (androidEffect, onIos) => () =>
  (Platform.OS === "android"
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics[androidEffect])
    : onIos()
  ).catch(
    // A phone that cannot vibrate loses nothing else.
    () => {}
  );

export const createHaptics = () => ({
  tick: play("Virtual_Key", () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: play("Confirm", () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: play("Reject", () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
});
