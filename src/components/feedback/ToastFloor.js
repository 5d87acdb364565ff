import { useFocusEffect } from "@react-navigation/native";
import { createContext, useCallback, useContext, useState } from "react";
import { View } from "react-native";

export const RaiseToastContext = createContext(null);

/** Controls pinned to the bottom of a screen. Toasts float above them, so that none takes a tap meant for them. */
export const ToastFloor = (props) => {
  const raise = useContext(RaiseToastContext);
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      const floor = { height };
      raise(floor);
      return () => raise((current) => (current === floor ? null : current));
    }, [raise, height])
  );
  return <View onLayout={({ nativeEvent }) => setHeight((last) => nativeEvent.layout.height || last)} {...props} />;
};
