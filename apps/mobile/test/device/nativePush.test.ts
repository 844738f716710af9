import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { createNativePush } from '../../src/device/native/nativePush';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setAutoServerRegistrationEnabledAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  Constants.expoConfig.extra = { eas: { projectId: 'project-1' } };
});

test('is absent in Expo Go', () => {
  isRunningInExpoGo.mockReturnValue(true);

  expect(createNativePush()).toBeNull();
});

test('is absent in a build without an EAS project', () => {
  Constants.expoConfig.extra = {};

  expect(createNativePush()).toBeNull();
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

test("does not report granted while Android has the app's notifications switched off", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'denied', canAskAgain: true });

  expect(await createNativePush().getPermission()).toBe('denied');
});

test('removes displayed messages even if unregistering fails offline', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  await createNativePush().unregister();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
