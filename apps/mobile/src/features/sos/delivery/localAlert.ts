import {
  SOS_RETRY_WINDOW_MS,
  type SosAlert,
  sosAlertSchema,
  type SosPosition,
  sosPositionSchema,
  type SosStatus,
  sosTypeSchema,
} from '@civic/contract/phone';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import * as z from 'zod';

/** A fix counts as fresh if it was taken at most this long before the retry window started. */
const MAX_FRESH_FIX_AGE_MS = 30_000;
/** A fix that arrives after this no longer shows where the emergency was. */
const LATE_FIX_WINDOW_MS = 30 * millisecondsInMinute;
/** A less accurate fix is probably a cell tower's position, so the phone asks for a better one. */
const MAX_FINAL_ACCURACY_M = 100;
/** An app that is reopened later than this after the last retry does not open the composer by itself. */
const MAX_AUTOMATIC_SMS_DELAY_MS = millisecondsInHour;
const STATUS_ORDER: Record<SosStatus, number> = { Sent: 0, Acknowledged: 1, Cancelled: 2, Closed: 2 };

const sosFixSchema = sosPositionSchema.omit({ ageMs: true }).extend({
  takenAtMs: z.number(),
  /** Such a fix never counts as fresh: however recent, it can be a coarse one that another app requested. */
  isLastKnown: z.boolean(),
});

/** The phone's stored record of an alert. Each `…Ms` instant is on the phone's clock. */
export const localAlertSchema = z.object({
  id: z.string(),
  type: sosTypeSchema,
  name: z.string(),
  mobile: z.string().nullable(),
  fix: sosFixSchema.nullable(),
  raisedAtMs: z.number(),
  /** `raisedAtMs`, or the time of the latest "Send again". */
  retryWindowStartMs: z.number(),
  /** Meaningful only while `receipt` is null. */
  delivery: z.enum(['locating', 'sending', 'retrying', 'notDelivered']),
  isCancelRequested: z.boolean(),
  /** `due` from the end of the retries until the composer opens. */
  automaticSms: z.enum(['notDue', 'due', 'opened']),
  /** The server's latest answer. Null until the server is known to have the alert. */
  receipt: sosAlertSchema.extend({ checkedAtMs: z.number(), cancelDeadlineMs: z.number() }).nullable(),
});

export type SosFix = z.infer<typeof sosFixSchema>;
export type LocalAlert = z.infer<typeof localAlertSchema>;
export type Receipt = NonNullable<LocalAlert['receipt']>;
export type AlertPhase = LocalAlert['delivery'] | 'stopped' | SosStatus;

export function getPhase({ receipt, isCancelRequested, delivery }: LocalAlert): AlertPhase {
  return receipt?.status ?? (isCancelRequested ? 'stopped' : delivery);
}

export function isBeingSent(alert: LocalAlert): boolean {
  const phase = getPhase(alert);
  return phase === 'locating' || phase === 'sending' || phase === 'retrying';
}

export function hasDeliveryFailed(alert: LocalAlert): boolean {
  const phase = getPhase(alert);
  return phase === 'retrying' || phase === 'notDelivered';
}

/** Whether the citizen may still be waiting for help, or the city may still be sending it. */
export function isActive(alert: LocalAlert): boolean {
  const phase = getPhase(alert);
  return phase !== 'stopped' && phase !== 'Cancelled' && phase !== 'Closed';
}

/** Whether the phone keeps `alert` after `selectedAlert` has been selected instead. */
export function isRetained(alert: LocalAlert, selectedAlert: LocalAlert): boolean {
  const phase = getPhase(alert);
  const isSuperseded = alert.type === selectedAlert.type && alert.raisedAtMs < selectedAlert.raisedAtMs;
  if (phase === 'notDelivered') return !isSuperseded;
  // A stopped alert becomes active again if it had arrived and its cancellation is too late.
  return phase === 'stopped' || isActive(alert);
}

/** For an active alert: returns the state of its cancellation, or null if it has none. */
export function getCancellationState({ isCancelRequested, receipt }: LocalAlert): 'pending' | 'tooLate' | null {
  if (receipt?.falseAlarmReportedAt) return 'tooLate';
  return isCancelRequested ? 'pending' : null;
}

/** Returns the alerts for the automatic SMS. The composer suspends the retries, so none while an alert is being sent. */
export function listAutomaticSmsAlerts(alerts: LocalAlert[], nowMs: number): LocalAlert[] {
  if (alerts.some(isBeingSent)) return [];
  return alerts.filter(
    (alert) =>
      getPhase(alert) === 'notDelivered' &&
      alert.automaticSms === 'due' &&
      nowMs < getRetryDeadlineMs(alert) + MAX_AUTOMATIC_SMS_DELAY_MS,
  );
}

export function getRetryDeadlineMs({ retryWindowStartMs }: LocalAlert): number {
  return retryWindowStartMs + SOS_RETRY_WINDOW_MS;
}

export function hasFreshFix({ fix, retryWindowStartMs }: LocalAlert): boolean {
  return fix !== null && !fix.isLastKnown && fix.takenAtMs >= retryWindowStartMs - MAX_FRESH_FIX_AGE_MS;
}

export function needsBetterFix(alert: LocalAlert, nowMs: number): boolean {
  const hasFinalFix = hasFreshFix(alert) && (alert.fix?.accuracyM ?? 0) <= MAX_FINAL_ACCURACY_M;
  return !hasFinalFix && isActive(alert) && nowMs < alert.retryWindowStartMs + LATE_FIX_WINDOW_MS;
}

/** Only a fresh, more accurate fix replaces a fresh one. */
export function isBetterFix(alert: LocalAlert, newestFix: SosFix): boolean {
  if (!hasFreshFix(alert)) return newestFix !== alert.fix;
  return !newestFix.isLastKnown && (newestFix.accuracyM ?? Infinity) < (alert.fix?.accuracyM ?? 0);
}

/** Returns the alert's fix unless the server already has it. */
export function findUnsentFix({ fix, receipt }: LocalAlert): SosFix | null {
  const isSent = fix?.lat === receipt?.lat && fix?.lng === receipt?.lng && fix?.accuracyM === receipt?.accuracyM;
  return isSent ? null : fix;
}

/** Never negative, which the server would refuse, even if the phone's clock has been set back. */
export function getAgeMs(instantMs: number, nowMs: number): number {
  return Math.max(0, nowMs - instantMs);
}

export function convertToPosition({ lat, lng, accuracyM, takenAtMs }: SosFix, nowMs: number): SosPosition {
  return { lat, lng, accuracyM, ageMs: getAgeMs(takenAtMs, nowMs) };
}

/** Responses can arrive late and out of order, so an outdated one is ignored and the countdown never goes up. */
export function mergeReceipt(previous: Receipt | null, serverAlert: SosAlert, nowMs: number): Receipt {
  if (previous && STATUS_ORDER[serverAlert.status] < STATUS_ORDER[previous.status]) return previous;
  if (previous?.falseAlarmReportedAt && !serverAlert.falseAlarmReportedAt) return previous;
  const cancelDeadlineMs = Math.min(nowMs + serverAlert.cancelRemainingMs, previous?.cancelDeadlineMs ?? Infinity);
  return { ...serverAlert, checkedAtMs: nowMs, cancelDeadlineMs };
}
