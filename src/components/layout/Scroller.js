import { useRef } from "react";
import { ScrollView, TextInput } from "react-native";

// Room under a field for its error or suggestions.
const CLEARANCE = 64;

/** A scroll view that keeps the focused field in sight when the keyboard makes it shorter. */
export const Scroller = (props) => {
  const scroller = useRef(null);
  const offset = useRef(0);

  const revealFocusedField = ({ nativeEvent: { layout } }) =>
    TextInput.State.currentlyFocusedInput?.()?.measureLayout(
      scroller.current.getInnerViewRef(),
      (_x, top, _width, height) => {
        const y = Math.min(top, top + height + CLEARANCE - layout.height);
        if (y > offset.current) scroller.current?.scrollTo({ y });
      },
      // The field belongs to another scroll view.
      () => {}
    );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLayout={revealFocusedField}
      {...props}
    />
  );
};
