/** `denied` can be requested again. `blocked` changes only in the system settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  getPermission: () => Promise<PermissionState>;
  /** Shows the system dialog. */
  requestPermission: () => Promise<PermissionState>;
}

const requestedServices = new WeakSet<PermissionService>();

/** Asks at most once in each run of the app. Android reports an expired "Only this time" grant as `denied`. */
export async function requestPermissionOnce(service: PermissionService): Promise<PermissionState> {
  const permission = await service.getPermission();
  if (permission === 'granted' || requestedServices.has(service)) return permission;
  requestedServices.add(service);
  return service.requestPermission();
}

/** Asks even if the state is `blocked`, which Android also reports after a dialog was dismissed without an answer. */
export async function requestPermissionOrOpenSettings(
  service: PermissionService,
  openSettings: () => Promise<void>,
): Promise<void> {
  const previousPermission = await service.getPermission();
  const permission = await service.requestPermission();
  if (previousPermission === 'blocked' && permission === 'blocked') await openSettings();
}
