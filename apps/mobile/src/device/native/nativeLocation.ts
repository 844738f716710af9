import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationFix, LocationService, TimedLocationFix } from '../location';
import { convertPermission } from './nativePermission';

export const nativeLocation: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(convertPermission),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(convertPermission),
  isEnabled: Location.hasServicesEnabledAsync,
  getCurrentFix,
  getLastKnownFix,
  promptToEnable,
};

/** expo-location has no timeout option, and its default accuracy is about 100 m. */
function getCurrentFix(timeoutMs: number): Promise<LocationFix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false })
      .then(({ coords }) => resolve(convertToFix(coords)))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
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
