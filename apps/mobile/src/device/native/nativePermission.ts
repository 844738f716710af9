import { type PermissionResponse, PermissionStatus } from 'expo';
import type { PermissionState } from '../permission';

export function convertPermission({ status, canAskAgain }: PermissionResponse): PermissionState {
  // Not `granted`, which expo-notifications leaves true on Android while the app's notifications are switched off.
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}
