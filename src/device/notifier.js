import * as Notifications from "expo-notifications";
import i18next from "i18next";
import { Linking, Platform } from "react-native";

const CHANNEL = "reminders";

const SHOWN_WHILE_OPEN = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

const toPermission = ({ granted, canAskAgain }) => (granted ? "granted" : canAskAgain ? "askable" : "denied");

// Android shows no permission prompt, and no notification, until the app has a channel.
const ensureChannel = async () => {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18next.t("reminders.title"),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
};

/** Local notifications. A permission is "granted", "askable", "denied" or, in a browser, "unavailable". */
export const createNotifier = ({ space }) => {
  const prefix = `${space}/`;
  Notifications.setNotificationHandler({ handleNotification: async () => SHOWN_WHILE_OPEN });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      await ensureChannel();
      return toPermission(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
    },
    openSettings: () => Linking.openSettings(),
    /** Replaces a pending notification of the same id. */
    schedule: async (id, date, body) => {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: prefix + id,
        content: { body, sound: true },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(prefix + id),
    pendingIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync())
        .filter(({ identifier }) => identifier.startsWith(prefix))
        .map(({ identifier }) => identifier.slice(prefix.length)),
    /** Calls `listener` for each tapped notification, and at once for one that started the app. */
    onOpen: (listener) => {
      const open = () => {
        Notifications.clearLastNotificationResponse();
        listener();
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      if (Notifications.getLastNotificationResponse()) open();
      return () => subscription.remove();
    },
  };
};
