import { Mutex } from 'es-toolkit/promise/mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotification, Notifier } from '../Notifier';

const CHANNEL_ID = 'shifts';

/** Interleaved replacements would leave notifications of the older list scheduled. */
const replacementMutex = new Mutex();

// Without a handler, a notification is dropped while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows its permission prompt only after a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Shifts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleNotification(
  { id, title, body, data }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger,
  });
}

export const nativeNotifier: Notifier = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async presentNotification(notification) {
    await createChannel();
    await scheduleNotification(notification, { channelId: CHANNEL_ID });
  },

  async replaceScheduledNotifications(notifications) {
    await replacementMutex.acquire();
    try {
      await createChannel();
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const notification of notifications) {
        await scheduleNotification(notification, {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: notification.triggerAtMs,
          channelId: CHANNEL_ID,
        });
      }
    } finally {
      replacementMutex.release();
    }
  },

  dismissPresentedNotifications: () => Notifications.dismissAllNotificationsAsync(),

  subscribeToTaps(listener) {
    const handleResponse = (response: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
