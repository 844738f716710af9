import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationFix, LocationService } from '../location';
import { convertPermission } from './nativePermission';

export const nativeLocation: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(convertPermission),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(convertPermission),
  isEnabled: Location.hasServicesEnabledAsync,
  getCurrentFix,
  promptToEnable,
};

/** expo-location has no timeout option, and its default accuracy is about 100 m. */
function getCurrentFix(timeoutMs: number): Promise<LocationFix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false })
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function promptToEnable(): Promise<void> {
  if (Platform.OS === 'ios') return Linking.openSettings();
  // Rejects if the user declines the dialog, which leaves the switch off.
  await Location.enableNetworkProviderAsync().catch(() => undefined);
}
