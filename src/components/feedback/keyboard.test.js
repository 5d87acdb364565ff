import { act, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Keyboard, Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { space } from "../../data/theme";
import { Column } from "../layout/Column";
import { Overlay } from "./Overlay";
import { Toast } from "./Toast";

const HOME_BAR = 34;
const KEYBOARD_TOP = 300;
const INSETS = { top: 0, right: 0, bottom: HOME_BAR, left: 0 };

const report = (event, height) => act(() => DeviceEventEmitter.emit(event, { endCoordinates: { height } }));

test("a toast floats above a keyboard that was open before it, and comes down with it", () => {
  expect(Keyboard.isVisible()).toBe(false);
  report("keyboardDidShow", Platform.OS === "ios" ? KEYBOARD_TOP : KEYBOARD_TOP - HOME_BAR);
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Toast message="Logged" above={0} />
    </SafeAreaInsetsContext>
  );
  const place = () => screen.UNSAFE_getByType(Column).props.style;
  expect(place()).toContainEqual({ bottom: KEYBOARD_TOP + space.md });
  report("keyboardDidHide", 0);
  expect(place()).toContainEqual({ bottom: HOME_BAR + space.md });
});

test("an overlay puts the keyboard away on iOS, where it is not a window that takes the focus", () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  render(<Overlay />);
  expect(dismiss).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});
