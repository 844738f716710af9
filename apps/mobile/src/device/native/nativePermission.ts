import { type PermissionResponse, PermissionStatus } from 'expo';
import type { PermissionState } from '../permission';

export function convertPermission({ granted, status, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}
