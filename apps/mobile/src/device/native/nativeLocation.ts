import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationFix, LocationService, TimedLocationFix } from '../location';
import { convertPermission } from './nativePermission';

/** A request that fails sooner than this has not searched: the permission, the switch or the provider is missing. */
const MIN_SEARCH_DURATION_MS = 5_000;

export const nativeLocation: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(convertPermission),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(convertPermission),
  isApproximate,
  isEnabled: Location.hasServicesEnabledAsync,
  getCurrentFix,
  getLastKnownFix,
  promptToEnable,
};

async function isApproximate(): Promise<boolean> {
  const { granted, android, ios } = await Location.getForegroundPermissionsAsync();
  return granted && (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced');
}

/** expo-location has no timeout option. */
function getCurrentFix(timeoutMs: number): Promise<LocationFix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    void searchForFix(performance.now() + timeoutMs)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}

/** Both platforms abandon a request by themselves, before a receiver without mobile data may have its first fix. */
async function searchForFix(deadlineMs: number): Promise<LocationFix | null> {
  const startMs = performance.now();
  try {
    // The default accuracy is about 100 m.
    const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
    return convertToFix((await Location.getCurrentPositionAsync(options)).coords);
  } catch {
    const nowMs = performance.now();
    return nowMs - startMs >= MIN_SEARCH_DURATION_MS && nowMs < deadlineMs ? searchForFix(deadlineMs) : null;
  }
}

async function getLastKnownFix(): Promise<TimedLocationFix | null> {
  // Rejects without the permission.
  const position = await Location.getLastKnownPositionAsync().catch(() => null);
  if (!position) return null;
  const fix = convertToFix(position.coords);
  return fix && { ...fix, takenAtMs: position.timestamp };
}

/** A receiver without a fix can report 0,0, and iOS marks invalid coordinates with a negative accuracy. */
function convertToFix({ latitude, longitude, accuracy }: Location.LocationObjectCoords): LocationFix | null {
  const isInvalid = (latitude === 0 && longitude === 0) || (accuracy !== null && accuracy < 0);
  return isInvalid ? null : { lat: latitude, lng: longitude, accuracyM: accuracy };
}

async function promptToEnable(): Promise<void> {
  if (Platform.OS === 'ios') return Linking.openSettings();
  // Rejects if the user declines the dialog, which leaves the switch off.
  await Location.enableNetworkProviderAsync().catch(() => undefined);
}
