import { millisecondsInDay } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand';
import type { UserStorage } from '../../../session/userStorage';
import { isRetained, type LocalAlert, localAlertSchema } from './localAlert';
import { logStorageFailure } from './logStorageFailure';

const STORAGE_KEY = 'sos.alert';
/** An older alert is not restored at launch. */
const MAX_RESTORED_AGE_MS = millisecondsInDay;

/** A stored format: the selected alert, and the others inside it so that one write stores them all. */
const storedAlertsSchema = localAlertSchema
  .extend({ otherAlerts: localAlertSchema.array().default([]) })
  .transform(({ otherAlerts, ...alert }) => [alert, ...otherAlerts]);

export interface SosState {
  /** The selected alert, which the alert screen shows. */
  alert: LocalAlert | null;
  /** The most recently selected one is first. */
  otherAlerts: LocalAlert[];
  /** When `alert` is attempted again. */
  nextAttemptAtMs: number;
  /** Whether the latest status request of `alert` failed. */
  isStatusStale: boolean;
  isSessionRevoked: boolean;
}

export function listAlerts({ alert, otherAlerts }: SosState): LocalAlert[] {
  return alert ? [alert, ...otherAlerts] : [];
}

/** Holds one user's alerts in memory and in the phone's storage. No method rejects. */
export class AlertRepository {
  readonly store: StoreApi<SosState>;
  private isClosed = false;

  constructor(
    private readonly userStorage: UserStorage,
    nowMs: number,
  ) {
    const storedAlerts = userStorage.getValue(STORAGE_KEY, storedAlertsSchema) ?? [];
    const [alert = null, ...otherAlerts] = storedAlerts.filter(
      ({ retryWindowStartMs }) => nowMs - retryWindowStartMs < MAX_RESTORED_AGE_MS,
    );
    this.store = createStore<SosState>(() => ({
      alert,
      otherAlerts,
      nextAttemptAtMs: 0,
      isStatusStale: false,
      isSessionRevoked: false,
    }));
  }

  /** Later changes to the alerts are ignored. */
  close(): void {
    this.isClosed = true;
  }

  /** Does nothing if another alert has replaced `id`. */
  async updateAlert(id: string, changes: Partial<LocalAlert>): Promise<void> {
    if (!this.findAlert(id)) return;
    const alerts = listAlerts(this.store.getState());
    await this.saveAlerts(alerts.map((alert) => (alert.id === id ? { ...alert, ...changes } : alert)));
  }

  /** Drops the other alerts that `isRetained` rejects. */
  saveAsSelected(alert: LocalAlert): Promise<void> {
    const otherAlerts = listAlerts(this.store.getState()).filter(({ id }) => id !== alert.id);
    if (!this.isSelected(alert.id)) this.store.setState({ isStatusStale: false });
    return this.saveAlerts([alert, ...otherAlerts.filter((other) => isRetained(other, alert))]);
  }

  /** Changes the state synchronously, and resolves when storage has been written. */
  private async saveAlerts([alert, ...otherAlerts]: LocalAlert[]): Promise<void> {
    if (this.isClosed) return;
    this.store.setState({ alert, otherAlerts });
    await this.userStorage.setValue(STORAGE_KEY, { ...alert, otherAlerts }).catch(logStorageFailure);
  }

  findAlert(id: string): LocalAlert | undefined {
    return listAlerts(this.store.getState()).find((alert) => alert.id === id);
  }

  isSelected(id: string): boolean {
    return this.store.getState().alert?.id === id;
  }
}
