import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

const ALERT_CHANNEL_ID = 'alerts';
const REMINDER_CHANNEL_ID = 'reminders';

// Without a handler, a notification is dropped while the app is in the foreground.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android needs a channel before it shows a permission prompt or a notification. Elsewhere this does nothing.
async function createChannels() {
  await setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: 'Stop-work alerts',
    importance: AndroidImportance.HIGH,
  });
  await setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Checks due',
    importance: AndroidImportance.DEFAULT,
  });
}

function scheduleNotification({ id, title, body, data }, trigger) {
  return scheduleNotificationAsync({ identifier: id, content: { title, body, data, sound: true }, trigger });
}

export const notifications = {
  /** Resolves to 'granted', 'undetermined' (the app may ask) or 'denied' (only Settings can change it). */
  async getPermission() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async requestPermission() {
    await createChannels();
    await requestPermissionsAsync();
  },
  async showNotification(notification) {
    await createChannels();
    await scheduleNotification(notification, { channelId: ALERT_CHANNEL_ID });
  },
  async replaceReminders(reminders) {
    await createChannels();
    await cancelAllScheduledNotificationsAsync();
    for (const reminder of reminders) {
      const date = new Date(reminder.remindAt);
      await scheduleNotification(reminder, {
        type: SchedulableTriggerInputTypes.DATE,
        date,
        channelId: REMINDER_CHANNEL_ID,
      });
    }
  },
  dismissNotifications: () => dismissAllNotificationsAsync(),
  /** Calls `listener(data)` for each tap, including the one that launched the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
