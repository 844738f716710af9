import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { AppRoot } from './src/AppRoot';
import { createNativeDeviceServices } from './src/device/native/createNativeDeviceServices';

const deviceServices = createNativeDeviceServices();

registerRootComponent(() => <AppRoot deviceServices={deviceServices} />);
