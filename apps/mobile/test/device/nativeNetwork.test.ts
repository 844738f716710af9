import NetInfo from '@react-native-community/netinfo';
import { createNativeNetwork } from '../../src/device/native/nativeNetwork';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'localhost:8081' } }));

test("probes the app's own server", () => {
  const { apiUrl } = createNativeNetwork();

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: `${apiUrl}/healthz`,
    useNativeReachability: false,
  });
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reads %j as online: %s', (state, isOnline) => {
  NetInfo.addEventListener.mockImplementation((listener) => listener(state));
  const onChange = jest.fn();

  createNativeNetwork().subscribe(onChange);

  expect(onChange).toHaveBeenCalledWith(isOnline);
});
