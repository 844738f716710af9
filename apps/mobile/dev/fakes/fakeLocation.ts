import type { LocationService } from '../../src/device/location';
import { createFakePermission } from './fakePermission';
import type { FakeSettingsStore } from './fakeSettings';

/** In MVP Colony, ward 18. */
export const FAKE_POSITION = { lat: 17.7447, lng: 83.3365 };

export function createFakeLocation(settings: FakeSettingsStore): LocationService {
  return {
    ...createFakePermission(() => settings.getState().location),
    isEnabled: () => Promise.resolve(settings.getState().location !== 'switchedOff'),
    getCurrentFix(timeoutMs) {
      const { location } = settings.getState();
      if (location === 'noSignal') return new Promise((resolve) => setTimeout(() => resolve(null), timeoutMs));
      if (location !== 'allowed' && location !== 'inaccurate') return Promise.resolve(null);
      return Promise.resolve({ ...FAKE_POSITION, accuracyM: location === 'inaccurate' ? 350 : 12 });
    },
    promptToEnable: () => Promise.resolve(settings.setState({ location: 'allowed' })),
  };
}
