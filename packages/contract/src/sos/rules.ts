import type { SosStatus } from './schemas';

/** How long an alert waits for a fresh GPS fix, counted from the start of the hold. */
export const SOS_FIX_TIMEOUT_MS = 10_000;
export const SOS_RETRY_INTERVAL_MS = 15_000;
export const SOS_RETRY_WINDOW_MS = 300_000;
/** Counted on the server's clock from receipt. */
export const SOS_CANCEL_WINDOW_MS = 60_000;
export const SOS_HEARTBEAT_INTERVAL_MS = 5_000;
export const MAX_ACTIVE_SOS_ALERT_COUNT = 500;
export const OPEN_SOS_STATUSES: SosStatus[] = ['Sent', 'Acknowledged'];

const REFERENCE_LENGTH = 8;

/** Returns the command centre's ID, or until there is one a prefix of `id`. The console's search finds both. */
export function getSosReference({ id, alertId }: { id: string; alertId: string | null }): string {
  return alertId ?? id.slice(0, REFERENCE_LENGTH);
}

/** An alert that has ended must not arrive as a new emergency, but responders who have it need its cancellation. */
export function canResendAlert({ status, alertId }: { status: SosStatus; alertId: string | null }): boolean {
  return OPEN_SOS_STATUSES.includes(status) || (status === 'Cancelled' && alertId !== null);
}
