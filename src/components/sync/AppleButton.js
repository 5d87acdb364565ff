import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import { StyleSheet } from "react-native";
import { radii, sizes } from "../../data/theme";

/** Apple asks for its own button, which it words and names for screen readers itself. */
export const AppleButton = ({ onPress }) => (
  <AppleAuthenticationButton
    testID="appleSignIn"
    buttonType={AppleAuthenticationButtonType.SIGN_IN}
    buttonStyle={AppleAuthenticationButtonStyle.BLACK}
    cornerRadius={radii.card}
    onPress={onPress}
    style={styles.button}
  />
);

const styles = StyleSheet.create({
  button: { height: sizes.control },
});
