import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativePush } from '../../src/device/native/nativePush';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setAutoServerRegistrationEnabledAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  Constants.expoConfig.extra = { eas: { projectId: 'project-1' }, hasGoogleServicesFile: true };
});

test('is absent in Expo Go', () => {
  isRunningInExpoGo.mockReturnValue(true);

  expect(createNativePush()).toBeNull();
});

test('is absent in a build without an EAS project', () => {
  Constants.expoConfig.extra = {};

  expect(createNativePush()).toBeNull();
});

test('needs the Firebase configuration on Android only', () => {
  Constants.expoConfig.extra.hasGoogleServicesFile = false;

  expect(createNativePush() === null).toBe(Platform.OS === 'android');
});

test("does not return the token that the previous user's sign-out is invalidating", async () => {
  let platformToken = 'old-token';
  Notifications.getExpoPushTokenAsync.mockImplementation(async () => ({ data: platformToken }));
  Notifications.unregisterForNotificationsAsync.mockImplementation(async () => {
    await new Promise(setImmediate);
    platformToken = 'new-token';
  });
  const push = createNativePush();

  push.unregister();

  expect(await push.getToken()).toBe('new-token');
});

test('reports the tap that started the app to the first subscriber only', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { id: '1' } } } },
  });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const onOpen = jest.fn();
  const push = createNativePush();

  push.subscribe({ onOpen });
  push.subscribe({ onOpen });

  expect(onOpen.mock.calls).toEqual([[{ id: '1' }]]);
});

test("reports blocked while Android has the app's notifications switched off", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'denied', canAskAgain: true });

  expect(await createNativePush().getPermission()).toBe('blocked');
});

test('removes displayed messages even if unregistering fails offline', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  await createNativePush().unregister();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
