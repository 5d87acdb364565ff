import Constants from "expo-constants";
import * as Location from "expo-location";
import { DEMO_POSITION } from "../data/demoPosition";
import { createLocation } from "./location";
import { findServerUrl } from "./serverUrl";

jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("../../node_modules/expo-location/build/Location.types").LocationAccuracy,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const location = createLocation({ space: "collection" });

beforeEach(() => jest.resetAllMocks());

test("prompts only when location is not yet allowed", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await location.requestPermission()).toBe(true);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await location.requestPermission()).toBe(false);
});

test("uses a recent position, else asks for a rough one", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({ coords: { latitude: 1, longitude: 2 } });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 3, longitude: 4 } });
  expect(await location.getPosition()).toEqual({ lat: 1, lon: 2 });
  expect(await location.getPosition()).toEqual({ lat: 3, lon: 4 });
  expect(Location.getCurrentPositionAsync.mock.calls).toEqual([[{ accuracy: 2, mayShowUserSettingsDialog: false }]]);
});

test("the demo never touches the real location", async () => {
  const demo = createLocation({ space: "demo" });
  expect([await demo.requestPermission(), await demo.getPosition()]).toEqual([true, DEMO_POSITION]);
  expect(Location.getForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("the backend is found on the computer that serves the app, unless an address is built in", () => {
  expect(findServerUrl()).toBeNull();
  Constants.expoConfig.hostUri = "192.168.1.20:8081";
  process.env.EXPO_PUBLIC_SERVER_PORT = "3000";
  expect(findServerUrl()).toBe("http://192.168.1.20:3000");
  process.env.EXPO_PUBLIC_SERVER_URL = "https://makeup.example.com";
  expect(findServerUrl()).toBe("https://makeup.example.com");
  delete process.env.EXPO_PUBLIC_SERVER_PORT;
  delete process.env.EXPO_PUBLIC_SERVER_URL;
});
