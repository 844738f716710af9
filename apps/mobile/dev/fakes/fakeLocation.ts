import type { LocationService } from '../../src/device/location';
import type { PermissionService } from '../../src/device/permission';
import type { FakeSettingsStore } from './fakeSettings';

/** In MVP Colony, ward 18. */
export const FAKE_POSITION = { lat: 17.7447, lng: 83.3365 };
/** In Dwaraka Nagar, ward 27. */
export const FAKE_LAST_KNOWN_POSITION = { lat: 17.7268, lng: 83.3069 };
const LAST_KNOWN_FIX_AGE_MS = 20 * 60_000;
const ACCURACY_M_BY_SETTING: Partial<Record<string, number>> = { allowed: 12, inaccurate: 350, approximate: 2_000 };

export function createFakeLocation(permission: PermissionService, settings: FakeSettingsStore): LocationService {
  return {
    ...permission,
    isApproximate: () => Promise.resolve(settings.getState().location === 'approximate'),
    isEnabled: () => Promise.resolve(settings.getState().location !== 'switchedOff'),
    getCurrentFix(timeoutMs) {
      const { location } = settings.getState();
      if (location === 'noSignal') return new Promise((resolve) => setTimeout(() => resolve(null), timeoutMs));
      const accuracyM = ACCURACY_M_BY_SETTING[location];
      return Promise.resolve(accuracyM ? { ...FAKE_POSITION, accuracyM } : null);
    },
    async getLastKnownFix() {
      if (settings.getState().lastKnownFix === 'none' || (await permission.getPermission()) !== 'granted') return null;
      const takenAtMs = Date.now() - LAST_KNOWN_FIX_AGE_MS;
      return { ...FAKE_LAST_KNOWN_POSITION, accuracyM: 40, takenAtMs };
    },
    promptToEnable: () => Promise.resolve(settings.setState({ location: 'allowed' })),
  };
}
