import { renderHook } from "@testing-library/react-native";
import { useSingleTap } from "./useSingleTap";

let now = 0;
const tap = (afterMs, pageX = 100) => ({ nativeEvent: { pageX, pageY: 700, timestamp: (now += afterMs) } });

const control = async () => {
  const onPress = jest.fn();
  const { result } = await renderHook(() => useSingleTap(onPress));
  return { onPress, press: result.current };
};

test.each([
  ["at once on the same spot", 150, 105, 0],
  ["a moment later", 600, 100, 1],
  ["at once somewhere else", 150, 200, 1],
])("another control tapped %s", async (_, afterMs, pageX, presses) => {
  const [save, logUse] = [await control(), await control()];
  save.press(tap(1000));
  logUse.press(tap(afterMs, pageX));
  expect(logUse.onPress).toHaveBeenCalledTimes(presses);
});

test("fast taps on one control all count", async () => {
  const { press, onPress } = await control();
  [1000, 50, 50].forEach((afterMs) => press(tap(afterMs)));
  expect(onPress).toHaveBeenCalledTimes(3);
});
