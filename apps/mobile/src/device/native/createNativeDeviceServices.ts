import { systemClock } from '@civic/contract/phone';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { RefreshControl } from 'react-native';
import type { DeviceServices } from '../deviceServices';
import { nativeCamera } from './nativeCamera';
import { nativeDatePicker } from './nativeDatePicker';
import { createNativeEventReporter } from './nativeEventReporter';
import { nativeLocation } from './nativeLocation';
import { createNativeMap } from './nativeMap';
import { createNativeNetwork } from './nativeNetwork';
import { nativePhotos } from './nativePhotos';
import { createNativePush } from './nativePush';
import { nativeSecureStorage } from './nativeSecureStorage';
import { nativeSms } from './nativeSms';
import { nativeSystem } from './nativeSystem';
import { nativeWakeLock } from './nativeWakeLock';

export function createNativeDeviceServices(): DeviceServices {
  return {
    camera: nativeCamera,
    clock: systemClock,
    datePicker: nativeDatePicker,
    eventReporter: createNativeEventReporter(process.env.EXPO_PUBLIC_MONITORING_URL),
    location: nativeLocation,
    map: createNativeMap(),
    network: createNativeNetwork(),
    photos: nativePhotos,
    push: createNativePush(),
    RefreshControl,
    secureStorage: nativeSecureStorage,
    sms: nativeSms,
    storage: AsyncStorage,
    system: nativeSystem,
    wakeLock: nativeWakeLock,
  };
}
