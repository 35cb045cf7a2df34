import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PushMessage } from '../ports/PushGateway';
import type { DeviceNotifications } from './notificationsTypes';

const CHANNEL_ID = 'updates';

// Without a handler, a notification is not shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android 13 shows the permission prompt only once a channel exists, so it is created first. */
async function readPermission(): Promise<Notifications.NotificationPermissionsStatus> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Requests and decisions',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return Notifications.getPermissionsAsync();
}

export const deviceNotifications: DeviceNotifications = {
  hasPermission: async () => (await readPermission()).granted,

  async requestPermission({ canOpenSettings }) {
    // A fresh install on Android 13 reports the status `denied`, so only `canAskAgain` tells.
    const { granted, canAskAgain } = await readPermission();
    if (granted) return true;
    if (canAskAgain) return (await Notifications.requestPermissionsAsync()).granted;
    if (canOpenSettings) await Linking.openSettings();
    return false;
  },

  async show(message) {
    await Notifications.scheduleNotificationAsync({
      identifier: message.id,
      content: { title: message.title, body: message.body, data: message },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },

  dismissAll: Notifications.dismissAllNotificationsAsync,

  subscribeToTaps(onTap) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // Otherwise the next sign-in would open the same item again.
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data as PushMessage);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
