import * as Notifications from 'expo-notifications';
import { t } from 'i18next';

const CHANNEL_ID = 'reminders';

// Without a handler, a notification is dropped while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Local notifications, which need neither the network nor a running app. */
export const reminders = {
  /** Asks the user if needed, and resolves with whether notifications are allowed. */
  async requestPermission() {
    // Android 13 and later show the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('clock.reminder.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted || (canAskAgain && (await Notifications.requestPermissionsAsync()).granted);
  },

  /** Replaces a scheduled reminder with the same `id`. See `subscribeToResponses` for `data`. */
  scheduleReminder({ id, date, title, body, data }) {
    return Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancelReminder(id) {
    return Notifications.cancelScheduledNotificationAsync(id);
  },

  cancelAllReminders() {
    return Notifications.cancelAllScheduledNotificationsAsync();
  },

  /**
   * Calls `onResponse(data)` for each reminder that the user presses, including one that launched
   * the app. Returns a function that unsubscribes.
   */
  subscribeToResponses(onResponse) {
    function handleResponse({ notification }) {
      Notifications.clearLastNotificationResponse();
      onResponse(notification.request.content.data);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
