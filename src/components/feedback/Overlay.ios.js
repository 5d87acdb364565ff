import { StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

// iOS presents one Modal at a time, so a dialog or photo picker opened from a closing Modal never appears.
export const Overlay = ({ onClose, children }) => (
  <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
    <View onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  </FullWindowOverlay>
);
