import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, space } from "../../data/theme";
import { ToastFloor } from "../feedback/ToastFloor";
import { Column } from "./Column";

/** The pale page, clear of the keyboard and the home bar, with an optional pinned `footer`. */
export const Page = ({ footer, children }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      <View style={styles.body}>{children}</View>
      {footer && (
        <ToastFloor>
          <Column style={styles.footer}>{footer}</Column>
        </ToastFloor>
      )}
      <View style={{ height: bottom }} />
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.md },
});
