import { TurboModuleRegistry } from "react-native";
import { findServerUrl } from "./serverUrl";

afterEach(() => {
  delete process.env.EXPO_PUBLIC_SERVER_PORT;
  jest.restoreAllMocks();
});

test.each([
  ["http://192.168.1.20:8081/index.bundle?platform=ios", "http://192.168.1.20:3000"],
  ["file:///app/main.jsbundle", null],
  ["assets://index.android.bundle", null],
])("a build whose script came from %s looks for the backend at %s", (scriptURL, backend) => {
  process.env.EXPO_PUBLIC_SERVER_PORT = "3000";
  jest.spyOn(TurboModuleRegistry, "get").mockReturnValue({ getConstants: () => ({ scriptURL }) });
  expect(findServerUrl()).toBe(backend);
});
