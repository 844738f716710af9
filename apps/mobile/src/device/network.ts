import type { Connection } from '@civic/contract/phone';

export interface NetworkService {
  apiUrl: string;
  fetch: Connection['fetch'];
  /** The state can be wrong: use it to trigger a retry, never to skip a request. Returns an unsubscribe function. */
  subscribe: (onChange: (isOnline: boolean) => void) => () => void;
}
