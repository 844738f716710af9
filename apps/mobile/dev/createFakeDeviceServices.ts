import { systemClock } from '@civic/contract/phone';
import type { DeviceServices } from '../src/device/deviceServices';
import type { NetworkService } from '../src/device/network';
import { createFakeCamera } from './fakes/fakeCamera';
import { fakeDatePicker } from './fakes/fakeDatePicker';
import { createFakeLocation } from './fakes/fakeLocation';
import { createFakeNetwork } from './fakes/fakeNetwork';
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
  onSystemAction: (description: string) => void;
}

export function createFakeDeviceServices(options: FakeDeviceOptions): DeviceServices {
  const { settings, disk, apiUrl, fetch, cameraSceneUri, galleryUris, onSystemAction } = options;
  return {
    camera: createFakeCamera(settings, cameraSceneUri),
    clock: systemClock,
    datePicker: fakeDatePicker,
    eventReporter: null,
    location: createFakeLocation(settings),
    map: null,
    network: createFakeNetwork(settings, apiUrl, fetch),
    photos: createFakePhotos(disk, galleryUris, fetch),
    push: createFakePush(settings),
    secureStorage: createFakeStorage(disk, 'secure/'),
    sms: createFakeSms(settings, onSystemAction),
    storage: createFakeStorage(disk, 'storage/'),
    system: createFakeSystem(onSystemAction),
    wakeLock: { acquireLock: () => () => undefined },
  };
}
