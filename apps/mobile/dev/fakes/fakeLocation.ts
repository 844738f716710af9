import type { LocationService } from '../../src/device/location';
import { createFakePermission } from './fakePermission';
import type { FakeSettingsStore } from './fakeSettings';

/** In MVP Colony, ward 18. */
export const FAKE_POSITION = { lat: 17.7447, lng: 83.3365 };
/** In Dwaraka Nagar, ward 27. */
export const FAKE_LAST_KNOWN_POSITION = { lat: 17.7268, lng: 83.3069 };
const LAST_KNOWN_FIX_AGE_MS = 20 * 60_000;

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
    getLastKnownFix() {
      const { location, lastKnownFix } = settings.getState();
      if (lastKnownFix === 'none' || location === 'denied' || location === 'blocked') return Promise.resolve(null);
      const takenAtMs = Date.now() - LAST_KNOWN_FIX_AGE_MS;
      return Promise.resolve({ ...FAKE_LAST_KNOWN_POSITION, accuracyM: 40, takenAtMs });
    },
    promptToEnable: () => Promise.resolve(settings.setState({ location: 'allowed' })),
  };
}
