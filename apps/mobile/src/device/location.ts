import type { Coordinates } from '@civic/contract';
import type { PermissionService } from './permission';

export interface LocationFix extends Coordinates {
  /** Null if the platform reports no accuracy. */
  accuracyM: number | null;
}

export interface LocationService extends PermissionService {
  /** Whether the phone's location switch is on. */
  isEnabled: () => Promise<boolean>;
  /** Shows no dialog. Resolves with null if there is no fix within `timeoutMs`. */
  getCurrentFix: (timeoutMs: number) => Promise<LocationFix | null>;
  /** Shows the system's way to turn the location switch on. */
  promptToEnable: () => Promise<void>;
}
