import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import type { NetworkService } from '../network';
import { resolveApiUrl } from './apiUrl';

const ONLINE_PROBE_INTERVAL_MS = 300_000;

export function createNativeNetwork(): NetworkService {
  const apiUrl = resolveApiUrl({
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    metroHostUri: Constants.expoConfig?.hostUri,
    apiPort: process.env.EXPO_PUBLIC_API_PORT,
  });
  // By default NetInfo and Android probe a Google host. Any response from our server shows that the phone is online.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityTest: () => Promise.resolve(true),
    useNativeReachability: false,
    reachabilityLongTimeout: ONLINE_PROBE_INTERVAL_MS,
  });
  return {
    apiUrl,
    fetch,
    // isInternetReachable is null until the first probe has finished.
    subscribe: (onChange) =>
      NetInfo.addEventListener((state) => onChange(state.isConnected !== false && state.isInternetReachable !== false)),
  };
}
