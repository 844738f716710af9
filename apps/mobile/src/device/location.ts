import type { Coordinates } from '@civic/contract/phone';
import type { PermissionService } from './permission';

export interface LocationFix extends Coordinates {
  /** Null if the platform reports no accuracy. */
  accuracyM: number | null;
}

export interface TimedLocationFix extends LocationFix {
  /** Milliseconds since the Unix epoch. */
  takenAtMs: number;
}

export interface LocationService extends PermissionService {
  /** Whether the permission is granted for an approximate position only, which can be kilometres off. */
  isApproximate: () => Promise<boolean>;
  /** Whether the phone's location switch is on. */
  isEnabled: () => Promise<boolean>;
  /** Shows no dialog. Resolves with null if there is no fix within `timeoutMs`. */
  getCurrentFix: (timeoutMs: number) => Promise<LocationFix | null>;
  /** Shows no dialog and starts no sensor. The fix can have any age. */
  getLastKnownFix: () => Promise<TimedLocationFix | null>;
  /** Opens the system dialog or settings page that enables location services. */
  promptToEnable: () => Promise<void>;
}
