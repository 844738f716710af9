import type { PermissionService, PermissionState } from '../../src/device/permission';

export function createFakePermission(getSetting: () => string): PermissionService {
  function getPermission(): Promise<PermissionState> {
    const setting = getSetting();
    return Promise.resolve(setting === 'denied' || setting === 'blocked' ? setting : 'granted');
  }
  return { getPermission, requestPermission: getPermission };
}
