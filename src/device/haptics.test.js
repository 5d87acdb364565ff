import ExpoHaptics from "expo-haptics/src/ExpoHaptics";
import { Platform } from "react-native";
import { createHaptics } from "./haptics";

jest.mock("expo-haptics/src/ExpoHaptics", () => ({
  __esModule: true,
  default: { impactAsync: jest.fn(), notificationAsync: jest.fn(), performHapticsAsync: jest.fn() },
}));

const nativeCalls = () => Object.values(ExpoHaptics).flatMap(({ mock }) => mock.calls.flat());

test("each effect reaches the phone's own engine", async () => {
  const { tick, success, warning } = createHaptics();
  for (const play of [tick, success, warning]) await play();
  expect(nativeCalls()).toEqual(
    Platform.select({ ios: ["light", "success", "warning"], android: ["virtual-key", "confirm", "reject"] })
  );
});

test("a phone that cannot vibrate is no error", async () => {
  for (const method of Object.values(ExpoHaptics)) method.mockRejectedValue(new Error("Not supported"));
  await expect(createHaptics().success()).resolves.toBeUndefined();
});
