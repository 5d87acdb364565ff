import { render, screen } from "@testing-library/react-native";
import { hideAsync } from "expo-splash-screen";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { App } from "../../App";
import { fill, press } from "../../test/phone";

jest.mock("expo-splash-screen");
jest.mock("../device/notifier", () => ({
  createNotifier: jest.requireActual("../device/notifier.local").createLocalNotifier,
}));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

test("the app starts from App.js and saves a first product", async () => {
  render(<App />);
  await press("Next", "Next", "Not now", "Add product");
  expect(hideAsync).toHaveBeenCalled();

  // Gesture Handler skips this check under Jest. A phone needs the root for the form's photo strip.
  expect(screen.UNSAFE_getByType(GestureHandlerRootView)).toBeTruthy();

  await fill("Name", "Velvet Matte");
  await press("Save");
  expect((await screen.findAllByText("Velvet Matte")).length).toBeGreaterThan(0);
});
