import { PUSH_CHANNEL_ID } from '@civic/contract/phone';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushService } from '../push';
import { convertPermission } from './nativePermission';

/** Returns null in Expo Go, where token calls throw on Android, and in a build without push credentials. */
export function createNativePush(): PushService | null {
  const extra = Constants.expoConfig?.extra;
  if (isRunningInExpoGo() || !extra?.eas || (Platform.OS === 'android' && !extra.hasGoogleServicesFile)) return null;
  let unregistration: Promise<unknown> | undefined;

  // Without a handler, a message that arrives while the app is in the foreground is not displayed.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
    async getToken() {
      // The previous user's sign-out could otherwise invalidate the token that this call returns.
      await unregistration;
      return (await Notifications.getExpoPushTokenAsync()).data;
    },

    async setChannelName(name) {
      const importance = Notifications.AndroidImportance.DEFAULT;
      await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, { name, importance });
    },

    subscribe({ onReceive, onOpen }) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        onOpen(response.notification.request.content.data);
      }
      const subscriptions = [
        Notifications.addNotificationReceivedListener(onReceive),
        Notifications.addNotificationResponseReceivedListener(handleResponse),
      ];
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },

    async unregister() {
      unregistration = Promise.allSettled([
        Notifications.dismissAllNotificationsAsync(),
        // Otherwise the library registers the phone again at the next launch.
        Notifications.setAutoServerRegistrationEnabledAsync(false),
        Notifications.unregisterForNotificationsAsync(),
      ]);
      await unregistration;
    },
  };
}
