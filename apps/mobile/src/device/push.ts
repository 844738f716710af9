import type { PermissionService } from './permission';

export interface PushHandlers {
  /** A message arrived while the app was in the foreground. */
  onReceive: () => void;
  /** The user tapped a message. */
  onOpen: (data: unknown) => void;
}

export interface PushService extends PermissionService {
  /** Creates or renames the channel that Android lists in its settings. */
  setChannelName: (name: string) => Promise<void>;
  /** Needs the network. */
  getToken: () => Promise<string>;
  /** Also reports, once, a tap that started the app. Returns an unsubscribe function. */
  subscribe: (handlers: PushHandlers) => () => void;
  /** Removes the displayed messages and asks the platform to deliver no more. Never rejects. */
  unregister: () => Promise<void>;
}
