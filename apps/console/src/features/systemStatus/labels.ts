import {
  type DeliverySubject,
  type FailureCause,
  getFailureCause,
  type QueuedDelivery,
  type SystemState,
} from '@civic/contract';
import type { Tone } from '@civic/theme';
import {
  CheckCircleIcon,
  CircleDashedIcon,
  HourglassIcon,
  type Icon,
  MinusCircleIcon,
  WarningCircleIcon,
  XCircleIcon,
} from '@phosphor-icons/react';
import { HELD_BACK_WARNING } from '../sos/heldBackWarning';

export const STATE_BADGES: Record<SystemState, { tone: Tone; icon: Icon; label: string }> = {
  working: { tone: 'success', icon: CheckCircleIcon, label: 'Working' },
  delayed: { tone: 'warning', icon: HourglassIcon, label: 'Delayed' },
  hasFailedDeliveries: { tone: 'warning', icon: WarningCircleIcon, label: 'Needs a retry' },
  failing: { tone: 'danger', icon: XCircleIcon, label: 'Failing' },
  unused: { tone: 'neutral', icon: CircleDashedIcon, label: 'Not used yet' },
  notConfigured: { tone: 'neutral', icon: MinusCircleIcon, label: 'Not configured' },
};

export const CAUSE_LABELS: Record<FailureCause, string> = {
  timeout: 'It did not answer in time',
  unreachable: 'It could not be reached',
  accessDenied: "It refused the city's credentials",
  wrongAddress: 'Its configured address is wrong',
  rateLimited: 'It asked for fewer requests',
  refused: 'It refused what was sent',
  serverError: 'It reported a fault of its own',
  malformedResponse: 'Its answer could not be read',
  unknown: 'The request failed',
};

export const SUBJECT_LABELS: Record<DeliverySubject, string> = {
  complaint: 'Complaint',
  alert: 'SOS alert',
  alertUpdate: 'Update to an SOS alert',
  resetCode: 'Password reset code',
  invitation: 'Staff invitation',
  emailChangeNotice: 'Notice of a changed email',
  notification: 'Notification',
};

/** The keys are the push service's error codes. */
const PUSH_FAILURE_CAUSES: Partial<Record<string, FailureCause>> = {
  InvalidCredentials: 'accessDenied',
  MismatchSenderId: 'accessDenied',
  MessageRateExceeded: 'rateLimited',
  MessageTooBig: 'refused',
  ProviderError: 'serverError',
};

/** Returns null if the queue stores no cause for the delivery. */
export function describeDeliveryFailure({ isHeldBack, refusalStatus, errorCode }: QueuedDelivery): string | null {
  if (isHeldBack) return HELD_BACK_WARNING.title;
  if (refusalStatus !== null) return `${CAUSE_LABELS[getFailureCause(refusalStatus)]} (HTTP\u00a0${refusalStatus})`;
  return errorCode && CAUSE_LABELS[PUSH_FAILURE_CAUSES[errorCode] ?? 'unknown'];
}
