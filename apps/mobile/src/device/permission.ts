import { createStore, useStore } from 'zustand';

/** `denied` can be requested again. `blocked` changes only in the system settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  getPermission: () => Promise<PermissionState>;
  /** Shows the system dialog. */
  requestPermission: () => Promise<PermissionState>;
}

const requestedServices = new WeakSet<PermissionService>();
/** The service for which `requestPermissionOnce` has opened the system's dialog. */
const dialogStore = createStore<{ service: PermissionService | null }>(() => ({ service: null }));

/** Asks at most once in each run of the app. Android reports an expired "Only this time" grant as `denied`. */
export async function requestPermissionOnce(service: PermissionService): Promise<PermissionState> {
  const permission = await service.getPermission();
  if (permission === 'granted' || requestedServices.has(service)) return permission;
  requestedServices.add(service);
  if (permission !== 'blocked') dialogStore.setState({ service });
  return service.requestPermission().finally(() => dialogStore.setState({ service: null }));
}

/** Whether `requestPermissionOnce` is waiting for the user's answer. The screen under the dialog then says why. */
export function useIsAskingPermission(service: PermissionService): boolean {
  return useStore(dialogStore, (state) => state.service === service);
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
