import { Animated, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, space } from "../../data/theme";
import { Scroller } from "../layout/Scroller";
import { Backdrop } from "./Backdrop";
import { Overlay } from "./Overlay";
import { SheetTitle } from "./SheetTitle";
import { useEntrance } from "./useEntrance";

/** A card from the bottom, open while mounted. With `scroll={false}` it is full height, for a List. */
export const Sheet = ({ title, onClose, footer, scroll = true, children }) => {
  const insets = useSafeAreaInsets();
  const entrance = useEntrance();
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { paddingTop: insets.top + space.xl }]}
      >
        <Backdrop onPress={onClose} />
        <Animated.View style={[styles.card, !scroll && styles.tall, { paddingBottom: insets.bottom }, entrance]}>
          <SheetTitle title={title} onClose={onClose} />
          {scroll ? <Scroller contentContainerStyle={styles.content}>{children}</Scroller> : children}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  card: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.column,
    alignSelf: "center",
    paddingTop: space.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  tall: { flexGrow: 1 },
  content: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.md },
  footer: { gap: space.sm, padding: space.gutter, paddingTop: space.sm },
});
