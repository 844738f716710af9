import type { NetworkService } from '../../src/device/network';
import type { FakeSettingsStore } from './fakeSettings';

/** Sends requests to the real server at `apiUrl`, and fails them while the setting is `offline`. */
export function createFakeNetwork(
  settings: FakeSettingsStore,
  apiUrl: string,
  fetch: NetworkService['fetch'],
): NetworkService {
  function isOnline(): boolean {
    return settings.getState().network === 'online';
  }
  return {
    apiUrl,
    fetch: (url, init) => (isOnline() ? fetch(url, init) : Promise.reject(new TypeError('Network request failed'))),
    subscribe(onChange) {
      onChange(isOnline());
      return settings.subscribe(() => onChange(isOnline()));
    },
  };
}
