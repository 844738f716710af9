import { systemClock } from '@civic/contract/phone';
import type { DeviceServices } from '../src/device/deviceServices';
import type { NetworkService } from '../src/device/network';
import { createFakeCamera } from './fakes/fakeCamera';
import { fakeDatePicker } from './fakes/fakeDatePicker';
import { createFakeLocation } from './fakes/fakeLocation';
import { createFakeNetwork } from './fakes/fakeNetwork';
import { createFakePermission } from './fakes/fakePermission';
import { createFakePhotos } from './fakes/fakePhotos';
import { createFakePush } from './fakes/fakePush';
import type { FakeSettingsStore } from './fakes/fakeSettings';
import { createFakeSms } from './fakes/fakeSms';
import { createFakeStorage, type FakeDisk } from './fakes/fakeStorage';
import { createFakeSystem } from './fakes/fakeSystem';

interface FakeDeviceOptions {
  settings: FakeSettingsStore;
  disk: FakeDisk;
  apiUrl: string;
  fetch: NetworkService['fetch'];
  cameraSceneUri: string;
  galleryUris: string[];
  RefreshControl: DeviceServices['RefreshControl'];
  onSystemAction: (description: string) => void;
}

export function createFakeDeviceServices(options: FakeDeviceOptions): DeviceServices {
  const { settings, disk, apiUrl, fetch, cameraSceneUri, galleryUris, RefreshControl, onSystemAction } = options;
  return {
    camera: createFakeCamera(createFakePermission(settings, 'camera', onSystemAction), cameraSceneUri),
    clock: systemClock,
    datePicker: fakeDatePicker,
    eventReporter: null,
    location: createFakeLocation(createFakePermission(settings, 'location', onSystemAction), settings),
    map: null,
    network: createFakeNetwork(settings, apiUrl, fetch),
    photos: createFakePhotos(disk, galleryUris, fetch),
    push: createFakePush(createFakePermission(settings, 'notifications', onSystemAction)),
    RefreshControl,
    secureStorage: createFakeStorage(disk, 'secure/'),
    sms: createFakeSms(settings, onSystemAction),
    storage: createFakeStorage(disk, 'storage/'),
    system: createFakeSystem(onSystemAction),
    wakeLock: { acquireLock: () => () => undefined },
  };
}
