import { useEffect, useState } from "react";
import { Animated, Easing } from "react-native";

/** A style that slides a view up into place when it mounts. */
export const useEntrance = () => {
  const [translateY] = useState(() => new Animated.Value(48));
  useEffect(() => {
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    slide.start();
    return slide.stop;
  }, [translateY]);
  return { transform: [{ translateY }] };
};
