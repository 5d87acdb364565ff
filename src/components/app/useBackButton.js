import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler } from "react-native";

/** While there is a handler and the screen is in front, Android's back button calls it and goes no further. */
export const useBackButton = (handler) =>
  useFocusEffect(
    useCallback(() => {
      if (!handler) return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        handler();
        return true;
      });
      return () => subscription.remove();
    }, [handler])
  );
