import * as Linking from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { REMINDER_BODY, REMINDER_ROUTE, REMINDER_TITLE } from "../constants/reminder";
import { trackSystemScreen } from "./systemScreen";

// Both platforms replace a scheduled notification that has the same identifier.
const NOTIFICATION_ID = "daily-reminder";
const CHANNEL_ID = "daily-reminder";
const REMINDER_URL = `hitokoma://${REMINDER_ROUTE}`;

async function createChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "毎日のお知らせ",
    importance: Notifications.AndroidImportance.DEFAULT
  });
}

export function createReminders() {
  return {
    async hasPermission() {
      const { granted } = await Notifications.getPermissionsAsync();
      return granted;
    },

    /** Resolves to whether notifications are allowed afterwards. */
    async requestPermission() {
      // Android 13 shows its prompt only after a channel exists.
      await createChannel();
      const { granted } = await trackSystemScreen(() =>
        Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
      );
      return granted;
    },

    /** Schedules the daily notification at time ("HH:mm"), replacing any other. Returns its id. */
    async scheduleReminder(time) {
      const [hour, minute] = time.split(":").map(Number);
      await createChannel();
      return Notifications.scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: {
          title: REMINDER_TITLE,
          body: REMINDER_BODY,
          sound: true,
          data: { url: REMINDER_URL }
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          hour,
          minute,
          channelId: CHANNEL_ID
        }
      });
    },

    async cancelReminder(notificationId) {
      await Notifications.cancelScheduledNotificationAsync(notificationId);
      await Notifications.dismissNotificationAsync(notificationId);
    },

    /**
     * Calls listener with the route of each tapped reminder, once, including the tap that launched
     * the app. While subscribed, reminders also appear in the foreground. Returns the function that
     * unsubscribes.
     */
    subscribeToTaps(listener) {
      function handleResponse(response) {
        if (response?.notification.request.identifier !== NOTIFICATION_ID) return;
        Notifications.clearLastNotificationResponse();
        listener(`/${Linking.parse(response.notification.request.content.data.url).path}`);
      }

      Notifications.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          // Android suppresses the banner of a silent notification.
          shouldPlaySound: true,
          shouldSetBadge: false
        })
      });
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => {
        subscription.remove();
        Notifications.setNotificationHandler(null);
      };
    }
  };
}
