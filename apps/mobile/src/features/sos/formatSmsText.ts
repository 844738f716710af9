import { formatCoordinates, getSosReference } from '@civic/contract/phone';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { sos } from '../../i18n/strings';
import type { LocalAlert, SosFix } from './delivery/localAlert';

/** In English for the command centre. The name is last, so a split message has the essentials in its first part. */
export function formatSmsText({ id, type, fix, mobile, name, receipt }: LocalAlert, now: Date): string {
  const heading = receipt?.alertId ?? `SOS ${getSosReference({ id, alertId: null })}`;
  const position = fix ? formatFix(fix, now) : 'No location';
  return [heading, sos.en.types[type], position, mobile, name].filter(Boolean).join('\n');
}

function formatFix(fix: SosFix, now: Date): string {
  const ageMinutes = differenceInMinutes(now, fix.takenAtMs);
  const accuracy = fix.accuracyM === null ? '' : ` within ${Math.ceil(fix.accuracyM)} m`;
  return formatCoordinates(fix) + accuracy + (ageMinutes > 0 ? ` (${ageMinutes} min old)` : '');
}
