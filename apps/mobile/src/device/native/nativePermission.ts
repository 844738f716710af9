import { type PermissionResponse, PermissionStatus } from 'expo';
import type { PermissionState } from '../permission';

export function convertPermission({ status, granted, canAskAgain }: PermissionResponse): PermissionState {
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  // On Android `granted` stays true while the app's notifications are switched off, and no dialog can change that.
  return canAskAgain && !granted ? 'denied' : 'blocked';
}
