import {
  getSosAlert,
  raiseSosAlert,
  SOS_RETRY_INTERVAL_MS,
  type SosAlert,
  type SosType,
  updateSosPosition,
  type User,
} from '@civic/contract/phone';
import { type StoreApi } from 'zustand';
import type { LocationService } from '../../../device/location';
import type { SystemService } from '../../../device/system';
import { AlertRepository, listAlerts, type SosState } from './AlertRepository';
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
  listAutomaticSmsAlerts,
  type LocalAlert,
  mergeReceipt,
  needsBetterFix,
} from './localAlert';
import { SosLocator } from './SosLocator';

const SENT_POLL_INTERVAL_MS = 3_000;
const ACKNOWLEDGED_POLL_INTERVAL_MS = 10_000;
/** How long an expired alert waits for its final status request before it becomes `notDelivered`. */
const FINAL_LOOKUP_TIMEOUT_MS = 2_000;

interface SosSenderDependencies extends CancellationDependencies {
  location: LocationService;
  system: SystemService;
}

/** Delivers one user's alerts and follows their status, whichever screen is open. No method rejects. */
export class SosSender {
  readonly store: StoreApi<SosState>;
  readonly locator: SosLocator;
  readonly cancellationQueue: CancellationQueue;
  private readonly repository: AlertRepository;
  private readonly timersById = new Map<string, ReturnType<typeof setTimeout>>();
  private isStopped = false;

  constructor(private readonly dependencies: SosSenderDependencies) {
    this.repository = new AlertRepository(dependencies.userStorage, this.getNowMs());
    this.store = this.repository.store;
    this.cancellationQueue = new CancellationQueue(dependencies, (serverAlert) => {
      void this.saveReceipt(serverAlert);
      // A cancellation that came too late leaves the alert open.
      this.schedulePoll(serverAlert.id);
    });
    this.locator = new SosLocator(dependencies.location, dependencies.clock);
    this.locator.store.subscribe(() => {
      for (const localAlert of listAlerts(this.store.getState())) this.applyLocatorState(localAlert);
    });
  }

  /** If an alert of `type` is still being sent, that one continues instead. */
  async raiseAlert(type: SosType, { name, mobile }: User): Promise<void> {
    // A new alert must not reuse an expired alert's `id`: that alert may have arrived, and been closed since.
    for (const { id } of listAlerts(this.store.getState())) void this.markNotDelivered(id);
    const state = this.store.getState();
    const previousAlert = listAlerts(state).find((alert) => alert.type === type && isBeingSent(alert));
    if (previousAlert) {
      await this.repository.saveAsSelected(previousAlert);
      return this.sendAgain(previousAlert.id);
    }

    const { fix, isWaiting } = this.locator.store.getState();
    const delivery = isWaiting && !state.isSessionRevoked ? 'locating' : 'sending';
    await this.repository.saveAsSelected({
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

  async selectAlert(id: string): Promise<void> {
    const alert = this.repository.findAlert(id);
    if (!alert || this.repository.isSelected(id)) return;
    await this.repository.saveAsSelected(alert);
    await this.advanceAlert(id);
  }

  /** Starts a new retry window with the same `id`. */
  async sendAgain(id: string): Promise<void> {
    await this.repository.updateAlert(id, { delivery: 'sending', retryWindowStartMs: this.getNowMs() });
    await this.synchronize();
  }

  /** Ends the attempts and queues a cancellation, because even an unconfirmed alert may have arrived. */
  async cancelAlert(id: string): Promise<void> {
    await Promise.all([
      this.cancellationQueue.addCancellation(id),
      this.repository.updateAlert(id, { isCancelRequested: true }),
    ]);
    await this.cancellationQueue.sendCancellations();
  }

  recordSmsOpened(id: string): Promise<void> {
    return this.repository.updateAlert(id, { automaticSms: 'opened' });
  }

  /** Returns the alerts for which the caller must open the composer now. Each alert is returned at most once. */
  async claimAutomaticSms(): Promise<LocalAlert[]> {
    const alerts = listAutomaticSmsAlerts(listAlerts(this.store.getState()), this.getNowMs());
    await Promise.all(alerts.map(({ id }) => this.recordSmsOpened(id)));
    return alerts;
  }

  /** Advances every alert now, without waiting for its timer or a fix. Requests are idempotent and may overlap. */
  async synchronize(): Promise<void> {
    const steps = listAlerts(this.store.getState()).map(({ id }) => this.advanceAlert(id));
    await Promise.all([...steps, this.cancellationQueue.sendCancellations()]);
  }

  /** Ends all requests. The alert stays available for Call and SMS, and for "Send again" after the next sign-in. */
  handleRevocation(): void {
    this.cancellationQueue.stop();
    this.store.setState({ isSessionRevoked: true });
    void this.synchronize();
  }

  /** After this call the sender stores nothing and starts no request. */
  stop(): void {
    this.isStopped = true;
    this.repository.close();
    for (const timer of this.timersById.values()) clearTimeout(timer);
    this.cancellationQueue.stop();
  }

  private async advanceAlert(id: string): Promise<void> {
    clearTimeout(this.timersById.get(id));
    const alert = this.repository.findAlert(id);
    const { isSessionRevoked } = this.store.getState();
    if (this.isStopped || !alert || !isActive(alert)) return;
    if (needsBetterFix(alert, this.getNowMs())) void this.locator.requestFix();

    if (isSessionRevoked) return this.repository.updateAlert(alert.id, { delivery: 'notDelivered' });
    if (!isBeingSent(alert)) return this.refreshStatus(alert);
    if (alert.delivery === 'locating') await this.repository.updateAlert(id, { delivery: 'sending' });
    // The clock decides, not a count of attempts: timers stop while the app is in the background.
    return this.getNowMs() < getRetryDeadlineMs(alert) ? this.attemptDelivery(alert) : this.expireAlert(alert);
  }

  private async attemptDelivery(alert: LocalAlert): Promise<void> {
    const { id, type, fix, raisedAtMs } = alert;
    const nowMs = this.getNowMs();
    const nextAttemptAtMs = Math.min(nowMs + SOS_RETRY_INTERVAL_MS, getRetryDeadlineMs(alert));
    if (this.repository.isSelected(id)) this.store.setState({ nextAttemptAtMs });
    this.scheduleStep(id, nextAttemptAtMs - nowMs);

    const request = { id, type, position: fix && convertToPosition(fix, nowMs), ageMs: getAgeMs(raisedAtMs, nowMs) };
    // Every failure is retried, because a proxy or a captive portal can answer with any status.
    const serverAlert = await raiseSosAlert(this.dependencies.connection, request).catch(() => null);
    if (serverAlert) {
      await this.saveReceipt(serverAlert);
      this.schedulePoll(id);
    } else if (this.repository.findAlert(id)?.delivery === 'sending') {
      await this.repository.updateAlert(id, { delivery: 'retrying' });
    }
  }

  private async expireAlert(alert: LocalAlert): Promise<void> {
    const lookupTimer = setTimeout(() => void this.markNotDelivered(alert.id), FINAL_LOOKUP_TIMEOUT_MS);
    await this.refreshStatus(alert);
    clearTimeout(lookupTimer);
    await this.markNotDelivered(alert.id);
  }

  /** Does nothing unless the alert is still being sent after its retry deadline. */
  private async markNotDelivered(id: string): Promise<void> {
    const alert = this.repository.findAlert(id);
    if (!alert || !isBeingSent(alert) || this.getNowMs() < getRetryDeadlineMs(alert)) return;
    const automaticSms = alert.automaticSms === 'opened' ? 'opened' : 'due';
    await this.repository.updateAlert(id, { delivery: 'notDelivered', automaticSms });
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
    else if (this.repository.isSelected(alert.id)) this.store.setState({ isStatusStale: true });
    this.schedulePoll(alert.id);
  }

  private applyLocatorState(alert: LocalAlert): void {
    const { fix, isWaiting } = this.locator.store.getState();
    const isLocating = getPhase(alert) === 'locating';
    const hasNewFix = fix !== null && needsBetterFix(alert, this.getNowMs()) && isBetterFix(alert, fix);
    if (hasNewFix) void this.repository.updateAlert(alert.id, { fix });
    if ((isLocating && !isWaiting) || (hasNewFix && alert.receipt)) void this.advanceAlert(alert.id);
  }

  private schedulePoll(id: string): void {
    const status = this.repository.findAlert(id)?.receipt?.status;
    if (status === 'Sent') this.scheduleStep(id, SENT_POLL_INTERVAL_MS);
    if (status === 'Acknowledged') this.scheduleStep(id, ACKNOWLEDGED_POLL_INTERVAL_MS);
  }

  private scheduleStep(id: string, delayMs: number): void {
    clearTimeout(this.timersById.get(id));
    if (this.isStopped) return;
    const timer = setTimeout(() => {
      void this.advanceAlert(id);
      void this.cancellationQueue.sendCancellations();
    }, delayMs);
    this.timersById.set(id, timer);
  }

  private async saveReceipt(serverAlert: SosAlert): Promise<void> {
    const alert = this.repository.findAlert(serverAlert.id);
    if (!alert) return;
    if (this.repository.isSelected(alert.id)) this.store.setState({ isStatusStale: false });
    await this.repository.updateAlert(alert.id, { receipt: mergeReceipt(alert.receipt, serverAlert, this.getNowMs()) });
  }

  private getNowMs(): number {
    return this.dependencies.clock.now().getTime();
  }
}
