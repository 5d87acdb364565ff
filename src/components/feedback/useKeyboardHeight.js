import { useSyncExternalStore } from "react";
import { Keyboard, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const subscribe = (listener) => {
  const subscriptions = ["keyboardDidShow", "keyboardDidHide"].map((event) => Keyboard.addListener(event, listener));
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

const currentHeight = () => Keyboard.metrics?.()?.height ?? 0;

/** How far the keyboard reaches above the home bar. Unlike KeyboardAvoidingView it sees one that is already open. */
export const useKeyboardHeight = () => {
  const height = useSyncExternalStore(subscribe, currentHeight);
  const { bottom } = useSafeAreaInsets();
  // Only iOS counts the home bar in.
  return Platform.OS === "ios" ? Math.max(0, height - bottom) : height;
};
