import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { DeviceServicesContext } from '../../src/device/deviceServices';
import { useCityInformationPrefetch } from '../../src/features/city/useCityInformationPrefetch';
import { SessionContext } from '../../src/session/useSession';
import { injectFault } from './fakeDevice';
import { waitUntilCached } from './renderApp';
import { startSessionHarness } from './sessionHarness';

export function replaceResponse(device, requestLine, body) {
  injectFault(device, requestLine, () => ({ status: 200, text: async () => JSON.stringify(body) }));
}

/** Returns an offline device on which the prefetch has run, and no screen has been opened. */
export async function createPrefetchedDevice(citizen) {
  const { device, getState } = await startSessionHarness(citizen);
  const { unmount } = renderHook(useCityInformationPrefetch, {
    wrapper: ({ children }) => (
      <DeviceServicesContext value={device.services}>
        <SessionContext value={getState()}>
          <QueryClientProvider client={getState().queryCache.queryClient}>{children}</QueryClientProvider>
        </SessionContext>
      </DeviceServicesContext>
    ),
  });
  await waitUntilCached(device, 'streetLighting');
  unmount();
  getState().closeStore();
  device.settings.setState({ network: 'offline' });
  return device;
}
