import { SOS_EVENTS_PATH, SOS_HEARTBEAT_INTERVAL_MS, type SosEventName } from '@civic/contract';

const EVENT_NAMES: SosEventName[] = ['heartbeat', 'alertChanged'];
/** A broken network path raises no error, so missing heartbeats count as a disconnection. */
const HEARTBEAT_TIMEOUT_MS = 3 * SOS_HEARTBEAT_INTERVAL_MS;
const RECONNECT_DELAY_MS = 1_000;

interface StreamListeners {
  /** `isFirstEvent` marks the first event of each connection, before which changes may have been missed. */
  onEvent: (name: SosEventName, isFirstEvent: boolean) => void;
  onDisconnect: () => void;
}

/** Reconnects until the returned function is called. EventSource does not reconnect after an HTTP error status. */
export function openAlertStream(baseUrl: string, { onEvent, onDisconnect }: StreamListeners): () => void {
  let source: EventSource;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function replaceTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function openConnection(): void {
    let isFirstEvent = true;
    source = new EventSource(baseUrl + SOS_EVENTS_PATH);
    source.addEventListener('error', handleDisconnect);
    replaceTimer(handleDisconnect, HEARTBEAT_TIMEOUT_MS);
    for (const name of EVENT_NAMES) {
      source.addEventListener(name, () => {
        replaceTimer(handleDisconnect, HEARTBEAT_TIMEOUT_MS);
        onEvent(name, isFirstEvent);
        isFirstEvent = false;
      });
    }
  }

  function handleDisconnect(): void {
    source.close();
    replaceTimer(openConnection, RECONNECT_DELAY_MS);
    onDisconnect();
  }

  openConnection();
  return () => {
    source.close();
    clearTimeout(timer);
  };
}
