import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { AppRoot } from '../src/AppRoot';
import { resolveApiUrl } from '../src/device/native/apiUrl';
import { createFakeDeviceServices } from './createFakeDeviceServices';
import { fakeSettingsSchema } from './fakes/fakeSettings';
import binPhoto from './photos/binFull.png';
import drainPhoto from './photos/drainOverflow.png';
import potholePhoto from './photos/pothole.png';
import { PreviewControls } from './PreviewControls';
import { PreviewRefreshControl } from './PreviewRefreshControl';

const settings = createStore(persist(() => fakeSettingsSchema.parse({}), { name: 'fakeSettings' }));
const lastSystemAction = createStore(() => '');

const deviceServices = createFakeDeviceServices({
  settings,
  disk: localStorage,
  apiUrl: resolveApiUrl({
    // The end-to-end tests store their temporary server's address here.
    configuredUrl: localStorage.getItem('apiUrl') ?? undefined,
    metroHostUri: location.host,
    apiPort: process.env.EXPO_PUBLIC_API_PORT,
  }),
  fetch,
  cameraSceneUri: Asset.fromModule(binPhoto).uri,
  galleryUris: [potholePhoto, drainPhoto, binPhoto].map((photo) => Asset.fromModule(photo).uri),
  RefreshControl: PreviewRefreshControl,
  onSystemAction: (description) => lastSystemAction.setState(description),
});

registerRootComponent(() => (
  <>
    <div id="phone-screen">
      <AppRoot deviceServices={deviceServices} />
    </div>
    <PreviewControls settings={settings} lastSystemAction={lastSystemAction} />
  </>
));
