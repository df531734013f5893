import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { INBOX_TITLES } from "#/text/inboxTitles";

const CHANNEL = "inbox";

// Without a handler, one that comes just as the app reaches the front is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android asks for permission only once there is a channel. iOS has none.
const openChannel = async () =>
  Platform.OS === "android" &&
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: INBOX_TITLES.inbox,
    importance: Notifications.AndroidImportance.HIGH,
  });

const standing = ({ granted, canAskAgain }) =>
  (granted && "granted") || (canAskAgain ? "unasked" : "blocked");

/** The system's own notifications. A permission is granted, unasked, blocked or unsupported. */
export const notificationTray = {
  permission: () => Notifications.getPermissionsAsync().then(standing),

  async askPermission() {
    await openChannel();
    // Before Android 13 there is no question to ask, and only the settings can turn them on.
    return (await Notifications.requestPermissionsAsync()).granted ? "granted" : "blocked";
  },

  async show(notification) {
    const { id, title, body } = notification;
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { json: JSON.stringify(notification) } },
      trigger: { channelId: CHANNEL },
    });
  },

  /** Listens for tapped notifications, including the one that started the app. Returns a function that stops. */
  onTap(listener) {
    function handleTap(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(JSON.parse(response.notification.request.content.data.json));
    }
    handleTap(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },

  clear: () => Notifications.dismissAllNotificationsAsync(),
};
