import {
  getSosAlert,
  raiseSosAlert,
  SOS_RETRY_INTERVAL_MS,
  type SosAlert,
  type SosType,
  updateSosPosition,
  type User,
} from '@civic/contract';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand';
import type { LocationService } from '../../../device/location';
import type { SystemService } from '../../../device/system';
import { type CancellationDependencies, CancellationQueue } from './CancellationQueue';
import {
  convertToPosition,
  findUnsentFix,
  getAgeMs,
  getPhase,
  getRetryDeadlineMs,
  isActive,
  isBeingSent,
  isBetterFix,
  type LocalAlert,
  localAlertSchema,
  mergeReceipt,
  needsBetterFix,
} from './localAlert';
import { logStorageFailure } from './logStorageFailure';
import { SosLocator } from './SosLocator';

const STORAGE_KEY = 'sos.alert';
const SENT_POLL_INTERVAL_MS = 3_000;
const ACKNOWLEDGED_POLL_INTERVAL_MS = 10_000;
/** An older alert is not restored at launch. */
const MAX_RESTORED_AGE_MS = millisecondsInDay;
/** An app that is reopened later than this after the last retry does not open the composer by itself. */
const MAX_AUTOMATIC_SMS_DELAY_MS = millisecondsInHour;

/** The longest that the automatic SMS waits to learn whether the server has the alert after all. */
const FINAL_LOOKUP_TIMEOUT_MS = 2_000;

interface SosSenderDependencies extends CancellationDependencies {
  location: LocationService;
  system: SystemService;
}

export interface SosState {
  alert: LocalAlert | null;
  nextAttemptAtMs: number;
  /** Whether the latest status request failed. */
  isStatusStale: boolean;
  isSessionRevoked: boolean;
}

/** Delivers one user's latest alert and follows its status, whichever screen is open. No method rejects. */
export class SosSender {
  readonly store: StoreApi<SosState>;
  readonly locator: SosLocator;
  readonly cancellationQueue: CancellationQueue;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(private readonly dependencies: SosSenderDependencies) {
    const storedAlert = dependencies.userStorage.getValue(STORAGE_KEY, localAlertSchema);
    const isRecent = storedAlert && this.getNowMs() - storedAlert.retryWindowStartMs < MAX_RESTORED_AGE_MS;
    this.store = createStore<SosState>(() => ({
      alert: isRecent ? storedAlert : null,
      nextAttemptAtMs: 0,
      isStatusStale: false,
      isSessionRevoked: false,
    }));
    this.cancellationQueue = new CancellationQueue(dependencies, (serverAlert) => {
      void this.saveReceipt(serverAlert);
      // A cancellation that came too late leaves the alert open.
      this.schedulePoll(serverAlert.id);
    });
    this.locator = new SosLocator(dependencies.location, dependencies.clock);
    this.locator.store.subscribe(() => this.handleLocatorChange());
  }

  /** Replaces the previous alert. If that has the same type and is still being sent, it continues instead. */
  async raiseAlert(type: SosType, { name, mobile }: User): Promise<void> {
    const { alert: previousAlert, isSessionRevoked } = this.store.getState();
    if (previousAlert?.type === type && isBeingSent(previousAlert)) return this.sendAgain(previousAlert.id);

    const { fix, isWaiting } = this.locator.store.getState();
    const delivery = isWaiting && !isSessionRevoked ? 'locating' : 'sending';
    clearTimeout(this.timer);
    await this.saveAlert({
      id: this.dependencies.system.createUuid(),
      type,
      name,
      mobile,
      fix,
      raisedAtMs: this.getNowMs(),
      retryWindowStartMs: this.getNowMs(),
      delivery,
      isCancelRequested: false,
      automaticSms: 'notDue',
      receipt: null,
    });
    if (delivery === 'sending') await this.synchronize();
  }

  /** Starts a new retry window with the same `id`. */
  async sendAgain(id: string): Promise<void> {
    await this.updateAlert(id, { delivery: 'sending', retryWindowStartMs: this.getNowMs() });
    await this.synchronize();
  }

  /** Ends the attempts and queues a cancellation, because even an unconfirmed alert may have arrived. */
  async cancelAlert(id: string): Promise<void> {
    await Promise.all([this.cancellationQueue.addCancellation(id), this.updateAlert(id, { isCancelRequested: true })]);
    await this.cancellationQueue.sendCancellations();
  }

  recordSmsOpened(id: string): Promise<void> {
    return this.updateAlert(id, { automaticSms: 'opened' });
  }

  /** Does the next step now, without waiting for the timer or for a fix. Requests are idempotent and may overlap. */
  async synchronize(): Promise<void> {
    await Promise.all([this.advanceAlert(), this.cancellationQueue.sendCancellations()]);
  }

  hasUnsentRequest(): boolean {
    const { alert } = this.store.getState();
    return (alert !== null && isBeingSent(alert)) || this.cancellationQueue.store.getState().cancellations.length > 0;
  }

  /** Ends all requests. The alert stays available for Call and SMS, and for "Send again" after the next sign-in. */
  handleRevocation(): void {
    this.cancellationQueue.stop();
    this.store.setState({ isSessionRevoked: true });
    void this.advanceAlert();
  }

  /** After this call the sender stores nothing and starts no request. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.cancellationQueue.stop();
  }

  private async advanceAlert(): Promise<void> {
    clearTimeout(this.timer);
    const { alert, isSessionRevoked } = this.store.getState();
    if (this.isStopped || !alert || !isActive(alert)) return;
    if (needsBetterFix(alert, this.getNowMs())) void this.locator.requestFix();

    if (isSessionRevoked) return this.updateAlert(alert.id, { delivery: 'notDelivered' });
    if (!isBeingSent(alert)) return this.refreshStatus(alert);
    // The clock decides, not a count of attempts: timers stop while the app is in the background.
    return this.getNowMs() < getRetryDeadlineMs(alert) ? this.attemptDelivery(alert) : this.expireAlert(alert);
  }

  private async attemptDelivery(alert: LocalAlert): Promise<void> {
    const { id, type, fix, raisedAtMs } = alert;
    const nowMs = this.getNowMs();
    const nextAttemptAtMs = Math.min(nowMs + SOS_RETRY_INTERVAL_MS, getRetryDeadlineMs(alert));
    this.store.setState({ nextAttemptAtMs });
    this.scheduleStep(nextAttemptAtMs - nowMs);
    if (alert.delivery === 'locating') await this.updateAlert(id, { delivery: 'sending' });

    const request = { id, type, position: fix && convertToPosition(fix, nowMs), ageMs: getAgeMs(raisedAtMs, nowMs) };
    // Every failure is retried, because a proxy or a captive portal can answer with any status.
    const serverAlert = await raiseSosAlert(this.dependencies.connection, request).catch(() => null);
    if (serverAlert) {
      await this.saveReceipt(serverAlert);
      this.schedulePoll(id);
    } else if (this.findAlert(id)?.delivery === 'sending') {
      await this.updateAlert(id, { delivery: 'retrying' });
    }
  }

  private async expireAlert(alert: LocalAlert): Promise<void> {
    const isRecent = this.getNowMs() < getRetryDeadlineMs(alert) + MAX_AUTOMATIC_SMS_DELAY_MS;
    await this.updateAlert(alert.id, { delivery: 'notDelivered' });

    const markSmsDue = async (): Promise<void> => {
      const isNotDueYet = this.findAlert(alert.id)?.automaticSms === 'notDue';
      if (isRecent && isNotDueYet) await this.updateAlert(alert.id, { automaticSms: 'due' });
    };
    const lookupTimer = setTimeout(() => void markSmsDue(), FINAL_LOOKUP_TIMEOUT_MS);
    await this.refreshStatus(alert);
    clearTimeout(lookupTimer);
    await markSmsDue();
  }

  /** For an undelivered alert this is only a look-up, which finds it if just the responses were lost. */
  private async refreshStatus(alert: LocalAlert): Promise<void> {
    const { connection } = this.dependencies;
    const unsentFix = alert.receipt && findUnsentFix(alert);
    const request = unsentFix
      ? updateSosPosition(connection, alert.id, convertToPosition(unsentFix, this.getNowMs()))
      : getSosAlert(connection, alert.id);
    const serverAlert = await request.catch(() => null);
    if (serverAlert) await this.saveReceipt(serverAlert);
    else if (this.findAlert(alert.id)) this.store.setState({ isStatusStale: true });
    this.schedulePoll(alert.id);
  }

  private handleLocatorChange(): void {
    const { alert } = this.store.getState();
    if (!alert) return;
    const { fix, isWaiting } = this.locator.store.getState();
    const isLocating = getPhase(alert) === 'locating';
    const hasNewFix = fix !== null && needsBetterFix(alert, this.getNowMs()) && isBetterFix(alert, fix);
    if (hasNewFix) void this.updateAlert(alert.id, { fix });
    if ((isLocating && !isWaiting) || (hasNewFix && alert.receipt)) void this.advanceAlert();
  }

  private schedulePoll(id: string): void {
    const status = this.findAlert(id)?.receipt?.status;
    if (status === 'Sent') this.scheduleStep(SENT_POLL_INTERVAL_MS);
    if (status === 'Acknowledged') this.scheduleStep(ACKNOWLEDGED_POLL_INTERVAL_MS);
  }

  private scheduleStep(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.isStopped) this.timer = setTimeout(() => void this.synchronize(), delayMs);
  }

  private async saveReceipt(serverAlert: SosAlert): Promise<void> {
    const alert = this.findAlert(serverAlert.id);
    if (!alert) return;
    this.store.setState({ isStatusStale: false });
    await this.saveAlert({ ...alert, receipt: mergeReceipt(alert.receipt, serverAlert, this.getNowMs()) });
  }

  /** Does nothing if another alert has replaced `id`. */
  private async updateAlert(id: string, changes: Partial<LocalAlert>): Promise<void> {
    const alert = this.findAlert(id);
    if (alert) await this.saveAlert({ ...alert, ...changes });
  }

  /** Changes the state synchronously, and resolves when storage has been written. */
  private async saveAlert(alert: LocalAlert): Promise<void> {
    if (this.isStopped) return;
    this.store.setState({ alert });
    await this.dependencies.userStorage.setValue(STORAGE_KEY, alert).catch(logStorageFailure);
  }

  private findAlert(id: string): LocalAlert | undefined {
    const { alert } = this.store.getState();
    return alert?.id === id ? alert : undefined;
  }

  private getNowMs(): number {
    return this.dependencies.clock.now().getTime();
  }
}
