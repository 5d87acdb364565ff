import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createNotifier } from "./notifier";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifier = createNotifier({ space: "collection" });

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "askable"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("%j is %s", async (answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  expect(await notifier.getPermission()).toBe(permission);
});

test("Android has its channel before it asks, and iOS makes none", async () => {
  let channelsWhenAsked;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelsWhenAsked = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true };
  });
  expect(await notifier.requestPermission()).toBe("granted");
  expect(channelsWhenAsked).toEqual(Platform.OS === "android" ? ["reminders"] : []);
});

test("a notification is scheduled with a trigger that the library accepts", async () => {
  const date = new Date(2030, 0, 1, 9);
  await notifier.schedule("2030-01-01", date, "2 products are due");
  const [[{ identifier, content, trigger }]] = Notifications.scheduleNotificationAsync.mock.calls;
  const { parseTrigger } = jest.requireActual("expo-notifications/build/scheduleNotificationAsync");
  expect([identifier, content.body]).toEqual(["collection/2030-01-01", "2 products are due"]);
  expect(parseTrigger(trigger)).toEqual({ type: "date", timestamp: +date, channelId: "reminders" });
});

test("the demo's notifications are neither listed nor cancelled", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: "collection/a" },
    { identifier: "demo/b" },
  ]);
  expect(await notifier.pendingIds()).toEqual(["a"]);
  await notifier.cancel("a");
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([["collection/a"]]);
});

test("a tap that started the app is reported and cleared, and so are later taps", () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: {} });
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  const stop = notifier.onOpen(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);

  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0]({ notification: {} });
  expect(listener).toHaveBeenCalledTimes(2);
  stop();
  expect(remove).toHaveBeenCalled();
});
