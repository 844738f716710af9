import type pg from 'pg';
import type { Logger } from 'pino';
import { connectClient } from './connection';

/** The triggers of the `sos_alerts` table notify this channel with the alert's `id`. */
const CHANNEL = 'sos_alert_changed';

interface Subscriber {
  onAlertChange: (id: string) => void;
  /** No further event will arrive: the listening connection has failed, or the server is stopping. */
  onEnd: () => void;
}

/** Changes of SOS alerts, received through PostgreSQL's LISTEN. */
export interface LiveEvents {
  /** Reports each change that any instance commits after this resolves. Resolves with an unsubscribe function. */
  subscribe: (subscriber: Subscriber) => Promise<() => void>;
  /** Ends every subscription, later ones included. */
  stopListening: () => Promise<void>;
}

export function createLiveEvents(databaseUrl: string, logger: Logger): LiveEvents {
  const subscribers = new Set<Subscriber>();
  /** Shared by all subscribers. The first subscription opens it, and so does the first after a disconnection. */
  let listeningClient: Promise<pg.Client | undefined> | undefined;
  let isStopped = false;

  async function openListeningClient(): Promise<pg.Client> {
    const client = await connectClient(databaseUrl);
    client.on('error', (error) => logger.warn({ err: error }, 'Live event connection lost'));
    await client.query(`listen ${CHANNEL}`).catch(async (error: unknown) => {
      await client.end();
      throw error;
    });
    client.on('notification', ({ payload = '' }) => subscribers.forEach(({ onAlertChange }) => onAlertChange(payload)));
    client.once('end', endSubscriptions);
    return client;
  }

  function endSubscriptions(): void {
    listeningClient = undefined;
    subscribers.forEach(({ onEnd }) => onEnd());
    subscribers.clear();
  }

  function handleConnectionFailure(error: unknown): undefined {
    logger.warn({ err: error }, 'Live event connection could not be opened');
    endSubscriptions();
  }

  return {
    async subscribe(subscriber) {
      if (isStopped) {
        subscriber.onEnd();
      } else {
        subscribers.add(subscriber);
        listeningClient ??= openListeningClient().catch(handleConnectionFailure);
        await listeningClient;
      }
      return () => subscribers.delete(subscriber);
    },
    async stopListening() {
      isStopped = true;
      const client = await listeningClient;
      endSubscriptions();
      await client?.end();
    },
  };
}
