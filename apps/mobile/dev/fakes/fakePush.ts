import type { PermissionState } from '../../src/device/permission';
import type { PushHandlers, PushService } from '../../src/device/push';
import type { FakeSettingsStore } from './fakeSettings';

const PERMISSIONS = { notAsked: 'undetermined', allowed: 'granted', denied: 'denied', blocked: 'blocked' } as const;

interface FakePush extends PushService {
  receiveMessage: () => void;
  /** Simulates a tap. If the app is not running, it gets the tap when it starts. */
  openMessage: (data: unknown) => void;
}

export function createFakePush(settings: FakeSettingsStore): FakePush {
  const token = `ExponentPushToken[${crypto.randomUUID()}]`;
  let handlers: PushHandlers | undefined;
  let launchData: unknown;

  function getPermission(): Promise<PermissionState> {
    return Promise.resolve(PERMISSIONS[settings.getState().notifications]);
  }

  return {
    getPermission,
    requestPermission() {
      if (settings.getState().notifications === 'notAsked') settings.setState({ notifications: 'allowed' });
      return getPermission();
    },
    setChannelName: () => Promise.resolve(),
    getToken: () => Promise.resolve(token),
    subscribe(newHandlers) {
      handlers = newHandlers;
      if (launchData) handlers.onOpen(launchData);
      launchData = undefined;
      return () => (handlers = undefined);
    },
    unregister: () => Promise.resolve(),
    receiveMessage: () => handlers?.onReceive(),
    openMessage(data) {
      if (handlers) handlers.onOpen(data);
      else launchData = data;
    },
  };
}
