import { type Clock, SOS_FIX_TIMEOUT_MS } from '@civic/contract/phone';
import { createStore } from 'zustand';
import type { LocationService } from '../../../device/location';
import type { SosFix } from './localAlert';

/** The request outlasts SOS_FIX_TIMEOUT_MS, so that a later fix can update the alert. */
const FIX_REQUEST_TIMEOUT_MS = 60_000;
/** Longer than the hold, so that the picker reuses a fix that arrived during it. */
const FIX_REUSE_MS = 5_000;

interface LocatorState {
  /** The newest fix: a fresh one, else the last known one. */
  fix: SosFix | null;
  /** True while a request is younger than SOS_FIX_TIMEOUT_MS and has no answer. */
  isWaiting: boolean;
}

/** Finds the phone's position for an alert, without ever showing a dialog. */
export class SosLocator {
  readonly store = createStore<LocatorState>(() => ({ fix: null, isWaiting: false }));
  private isRequestRunning = false;

  constructor(
    private readonly location: LocationService,
    private readonly clock: Clock,
  ) {}

  async requestFix(): Promise<void> {
    const startMs = this.clock.now().getTime();
    const { fix } = this.store.getState();
    const canReuseFix = fix !== null && !fix.isLastKnown && Math.abs(startMs - fix.takenAtMs) < FIX_REUSE_MS;
    if (this.isRequestRunning || canReuseFix) return;

    this.isRequestRunning = true;
    // The phone may have moved since the previous request.
    this.store.setState({ isWaiting: true, fix: fix && !fix.isLastKnown ? { ...fix, isLastKnown: true } : fix });
    const timer = setTimeout(() => this.store.setState({ isWaiting: false }), SOS_FIX_TIMEOUT_MS);
    const lastKnownLookup = this.loadLastKnownFix(startMs);

    const freshFix = await this.location.getCurrentFix(FIX_REQUEST_TIMEOUT_MS);
    this.isRequestRunning = false;
    const takenAtMs = this.clock.now().getTime();
    if (freshFix) this.store.setState({ fix: { ...freshFix, takenAtMs, isLastKnown: false } });
    else await lastKnownLookup;
    clearTimeout(timer);
    this.store.setState({ isWaiting: false });
  }

  private async loadLastKnownFix(requestStartMs: number): Promise<void> {
    const lastKnownFix = await this.location.getLastKnownFix();
    if (!lastKnownFix) return;
    // The receiver's clock can be ahead of the phone's.
    const takenAtMs = Math.min(lastKnownFix.takenAtMs, requestStartMs);
    const { fix } = this.store.getState();
    if (fix && fix.takenAtMs >= takenAtMs) return;
    this.store.setState({ fix: { ...lastKnownFix, takenAtMs, isLastKnown: true } });
  }
}
