/** `denied` can be requested again. `blocked` changes only in the system settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  getPermission: () => Promise<PermissionState>;
  /** Shows the system dialog. */
  requestPermission: () => Promise<PermissionState>;
}

/** Shows the system dialog only if the user has never answered it. */
export async function requestPermissionOnce(service: PermissionService): Promise<PermissionState> {
  const permission = await service.getPermission();
  return permission === 'undetermined' ? service.requestPermission() : permission;
}
