import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';
import type { MapService } from '../map';
import { NativeMarkerMap } from './NativeMarkerMap';
import { NativePinMap } from './NativePinMap';

/** Mounting a map without a Google Maps key crashes an Android build. Expo Go has its own key. */
export function createNativeMap(): MapService | null {
  const isExpoGo = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
  const hasGoogleMapsKey = isExpoGo || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return Platform.OS === 'android' && !hasGoogleMapsKey ? null : { PinMap: NativePinMap, MarkerMap: NativeMarkerMap };
}
