import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { type DeviceServices, DeviceServicesContext } from './device/deviceServices';

// The root layout hides the splash screen when the fonts and the stored session have loaded.
void preventAutoHideAsync();

const routeContext = require.context('./app');

export function AppRoot({ deviceServices }: { deviceServices: DeviceServices }): ReactElement {
  return (
    <DeviceServicesContext value={deviceServices}>
      <ExpoRoot context={routeContext} />
    </DeviceServicesContext>
  );
}
