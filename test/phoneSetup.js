import "./logicSetup";
import { configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";

configure({ asyncUtilTimeout: 20_000 });

jest.mock("../node_modules/expo-sqlite/build/ExpoSQLite", () => ({
  __esModule: true,
  default: jest.requireActual("./expoSqlite").nativeSqlite,
}));
jest.mock("../node_modules/expo-sqlite/build/SQLiteDevToolsClient");
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...jest.requireActual("@gorhom/bottom-sheet/mock") }));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock")
);

// Jest lays nothing out, so lists are told the size of a tall phone.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// Android's pickers are native dialogs, which a test answers through the library's own helper.
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker", () => ({}));
