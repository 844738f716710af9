import {
  cancelSosAlert,
  type Clock,
  type Connection,
  getSosAlert,
  hasErrorCode,
  SOS_RETRY_INTERVAL_MS,
  type SosAlert,
} from '@civic/contract/phone';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { UserStorage } from '../../../session/userStorage';
import { logStorageFailure } from './logStorageFailure';

const STORAGE_KEY = 'sos.cancellations';
/** For this long, an in-flight attempt can reach the server after its cancellation. */
const MAX_TRANSIT_TIME_MS = 60_000;

const cancellationSchema = z.object({ id: z.string(), requestedAtMs: z.number() });
type Cancellation = z.infer<typeof cancellationSchema>;

export interface CancellationDependencies {
  connection: Connection;
  userStorage: UserStorage;
  clock: Clock;
}

/** Cancellations that the server has not confirmed. They outlive the process and the start of another alert. */
export class CancellationQueue {
  readonly store: StoreApi<{ cancellations: Cancellation[] }>;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly dependencies: CancellationDependencies,
    private readonly onResponse: (serverAlert: SosAlert) => void,
  ) {
    const cancellations = dependencies.userStorage.getValue(STORAGE_KEY, z.array(cancellationSchema)) ?? [];
    this.store = createStore(() => ({ cancellations }));
  }

  addCancellation(id: string): Promise<void> {
    const requestedAtMs = this.dependencies.clock.now().getTime();
    return this.saveCancellations([...this.store.getState().cancellations, { id, requestedAtMs }]);
  }

  /** Attempts each cancellation, and repeats that until none is left. Never rejects. */
  async sendCancellations(): Promise<void> {
    clearTimeout(this.retryTimer);
    const { cancellations } = this.store.getState();
    if (this.isStopped || cancellations.length === 0) return;
    this.retryTimer = setTimeout(() => void this.sendCancellations(), SOS_RETRY_INTERVAL_MS);
    await Promise.all(cancellations.map((cancellation) => this.sendCancellation(cancellation)));
  }

  /** After this call the queue stores nothing and starts no request. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async sendCancellation({ id, requestedAtMs }: Cancellation): Promise<void> {
    const { connection, clock } = this.dependencies;
    const canBeInTransit = clock.now().getTime() - requestedAtMs < MAX_TRANSIT_TIME_MS;
    try {
      this.onResponse(await reportFalseAlarm(connection, id));
    } catch (error) {
      if (canBeInTransit || !hasErrorCode(error, 'notFound')) return;
    }
    await this.saveCancellations(this.store.getState().cancellations.filter((cancellation) => cancellation.id !== id));
  }

  private async saveCancellations(cancellations: Cancellation[]): Promise<void> {
    if (this.isStopped) return;
    this.store.setState({ cancellations });
    await this.dependencies.userStorage.setValue(STORAGE_KEY, cancellations).catch(logStorageFailure);
  }
}

/** Resolves with the alert's state, whether or not the cancellation was in time. */
async function reportFalseAlarm(connection: Connection, id: string): Promise<SosAlert> {
  try {
    return await cancelSosAlert(connection, id);
  } catch (error) {
    if (hasErrorCode(error, 'cancelTooLate')) return getSosAlert(connection, id);
    throw error;
  }
}
