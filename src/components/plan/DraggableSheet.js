import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { StyleSheet, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, space } from "../../data/theme";
import { Backdrop } from "../feedback/Backdrop";
import { Overlay } from "../feedback/Overlay";
import { SheetTitle } from "../feedback/SheetTitle";

/** A bottom sheet that fits its content and closes when dragged down. Open while mounted. */
export const DraggableSheet = ({ title, onClose, children }) => {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <Overlay label={title} onClose={onClose}>
      <GestureHandlerRootView style={styles.scrim}>
        <Backdrop onPress={onClose} />
        <BottomSheet
          enablePanDownToClose
          // By default the sheet is one "adjustable" element, which hides its buttons from screen readers.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={null}
          topInset={insets.top + space.xl}
          onClose={onClose}
          style={[styles.sheet, { marginHorizontal: Math.max(0, (width - sizes.column) / 2) }]}
        >
          <BottomSheetScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.md }]}>
            <SheetTitle title={title} onClose={onClose} />
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    overflow: "hidden",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  content: { paddingTop: space.gutter },
});
