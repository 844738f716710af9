import type { PermissionService, PermissionState } from '../../src/device/permission';
import type { FakeSettingsStore } from './fakeSettings';

/**
 * The permission of the setting `name`. A request in the state `notAsked` is reported to `onAction`, and changes that
 * setting to `permissionAnswer`. While the answer is `pending`, so is the request, as under the system's open dialog.
 */
export function createFakePermission(
  settings: FakeSettingsStore,
  name: 'camera' | 'location' | 'notifications',
  onAction: (description: string) => void,
): PermissionService {
  function isUnanswered(): boolean {
    return settings.getState()[name] === 'notAsked';
  }

  function getPermission(): Promise<PermissionState> {
    const setting = settings.getState()[name];
    if (setting === 'notAsked') return Promise.resolve('undetermined');
    return Promise.resolve(setting === 'denied' || setting === 'blocked' ? setting : 'granted');
  }

  function waitForSettingsChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = settings.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function requestPermission(): Promise<PermissionState> {
    if (isUnanswered()) onAction(`requestPermission ${name}`);
    while (isUnanswered()) {
      const { permissionAnswer } = settings.getState();
      if (permissionAnswer === 'pending') await waitForSettingsChange();
      else settings.setState({ [name]: permissionAnswer });
    }
    return getPermission();
  }

  return { getPermission, requestPermission };
}
