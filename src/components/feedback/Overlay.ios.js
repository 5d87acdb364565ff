import { useLayoutEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

// iOS presents one Modal at a time, so a dialog or photo picker opened from a closing Modal never appears.
// This stays above the system's pickers and share sheet too, so close it before opening one.
export const Overlay = ({ onClose, children }) => {
  // The field underneath would keep the keyboard, which would cover a sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      {/* Flattened away, the view would never get VoiceOver's escape gesture. */}
      <View collapsable={false} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
};
