import * as Location from 'expo-location';
import { nativeLocation } from '../../src/device/native/nativeLocation';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

test('asks for a high-accuracy fix without the settings dialog', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 17.7, longitude: 83.3, accuracy: null } });

  expect(await nativeLocation.getCurrentFix(10_000)).toEqual({ lat: 17.7, lng: 83.3, accuracyM: null });
  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

test.each([
  ['never answers', () => new Promise(() => undefined)],
  ['rejects', () => Promise.reject(new Error('Location unavailable'))],
  ['reports 0,0', async () => ({ coords: { latitude: 0, longitude: 0, accuracy: 5 } })],
  ['reports a negative accuracy', async () => ({ coords: { latitude: 17.7, longitude: 83.3, accuracy: -1 } })],
])('returns no fix if the platform %s', async (_behavior, implementation) => {
  Location.getCurrentPositionAsync.mockImplementation(implementation);

  expect(await nativeLocation.getCurrentFix(10)).toBeNull();
});

test('returns the last known fix with its time', async () => {
  const coords = { latitude: 17.7, longitude: 83.3, accuracy: 40 };
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords, timestamp: 1_000 });

  expect(await nativeLocation.getLastKnownFix()).toEqual({ lat: 17.7, lng: 83.3, accuracyM: 40, takenAtMs: 1_000 });
});

test('returns no last known fix without the permission', async () => {
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized to use location services'));

  expect(await nativeLocation.getLastKnownFix()).toBeNull();
});

test.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('reads the permission %j as %s', async (response, expectedState) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await nativeLocation.getPermission()).toBe(expectedState);
});

test.each([
  [{ granted: true, android: { accuracy: 'coarse' } }, true],
  [{ granted: true, android: { accuracy: 'fine' } }, false],
  [{ granted: true, ios: { accuracy: 'reduced' } }, true],
  [{ granted: true, ios: { accuracy: 'full' } }, false],
  [{ granted: false, ios: { accuracy: 'reduced' } }, false],
])('reads the permission %j as approximate: %s', async (response, isApproximate) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await nativeLocation.isApproximate()).toBe(isApproximate);
});

describe('within a timeout of 90 s', () => {
  beforeEach(() => jest.useFakeTimers());

  test.each([
    { failureDelayMs: 30_000, requestCount: 3 },
    { failureDelayMs: 100, requestCount: 1 },
  ])('makes $requestCount requests that fail after $failureDelayMs ms', async ({ failureDelayMs, requestCount }) => {
    Location.getCurrentPositionAsync
      .mockClear()
      .mockImplementation(() => new Promise((_resolve, reject) => setTimeout(reject, failureDelayMs)));

    nativeLocation.getCurrentFix(90_000);
    await jest.runAllTimersAsync();

    expect(Location.getCurrentPositionAsync).toHaveBeenCalledTimes(requestCount);
  });
});
