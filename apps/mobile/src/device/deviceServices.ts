import type { Clock } from '@civic/contract/phone';
import { type ComponentType, createContext, useContext } from 'react';
import type { RefreshControlProps } from 'react-native';
import type { EventReporter } from '../monitoring/EventReporter';
import type { CameraService } from './camera';
import type { DatePickerService } from './datePicker';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NetworkService } from './network';
import type { PhotoService } from './photos';
import type { PushService } from './push';
import type { SmsService } from './sms';
import type { SecureStorage, Storage } from './storage';
import type { SystemService } from './system';
import type { WakeLockService } from './wakeLock';

/** Everything that the app needs from the phone. Only entry points construct it. */
export interface DeviceServices {
  camera: CameraService;
  clock: Clock;
  datePicker: DatePickerService;
  /** Null if this build has no monitoring address. */
  eventReporter: EventReporter | null;
  location: LocationService;
  /** Null if this build cannot mount a street map. */
  map: MapService | null;
  network: NetworkService;
  photos: PhotoService;
  /** Null if this build cannot receive push messages. */
  push: PushService | null;
  /** The platform's pull-to-refresh gesture and indicator. */
  RefreshControl: ComponentType<RefreshControlProps>;
  secureStorage: SecureStorage;
  sms: SmsService;
  storage: Storage;
  system: SystemService;
  wakeLock: WakeLockService;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const deviceServices = useContext(DeviceServicesContext);
  if (!deviceServices) throw new Error('useDeviceServices requires a DeviceServicesContext');
  return deviceServices;
}
