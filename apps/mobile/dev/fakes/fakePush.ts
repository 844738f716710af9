import type { PermissionService } from '../../src/device/permission';
import type { PushHandlers, PushService } from '../../src/device/push';

interface FakePush extends PushService {
  receiveMessage: () => void;
  /** Simulates a tap. If the app is not running, it gets the tap when it starts. */
  openMessage: (data: unknown) => void;
}

export function createFakePush(permission: PermissionService): FakePush {
  const token = `ExponentPushToken[${crypto.randomUUID()}]`;
  let handlers: PushHandlers | undefined;
  let launchData: unknown;

  return {
    ...permission,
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
