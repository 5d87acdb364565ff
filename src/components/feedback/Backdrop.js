import { Pressable, StyleSheet } from "react-native";
import { useSingleTap } from "../app/useSingleTap";

/** The area around a sheet, which closes it when tapped. Screen readers use the sheet's Close button. */
export const Backdrop = ({ onPress }) => (
  <Pressable
    aria-hidden
    accessible={false}
    tabIndex={-1}
    onPress={useSingleTap(onPress)}
    style={StyleSheet.absoluteFill}
  />
);
