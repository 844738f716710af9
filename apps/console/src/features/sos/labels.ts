import type { Instant, SosOutcome, SosType, StaffSosAlert } from '@civic/contract';
import { formatDuration } from '../../ui/formatDuration';

export const TYPE_LABELS: Record<SosType, string> = {
  medical: 'Medical emergency',
  crime: 'Crime',
  womenSafety: "Women's safety",
  dogBite: 'Dog bite',
  residentialFire: 'Residential fire',
  industrialFire: 'Industrial fire',
};

export const OUTCOME_LABELS: Record<SosOutcome, string> = {
  helpProvided: 'Help provided',
  handedOver: 'Handed to emergency services',
  unreachable: 'Citizen could not be reached',
  falseAlarm: 'False alarm',
  duplicate: 'Duplicate of another alert',
};

export function getAreaLabel({ address, lat }: StaffSosAlert): string {
  return address ?? (lat === null ? 'No position' : 'Outside the city');
}

export function getAccuracyLabel({ accuracyM }: StaffSosAlert): string {
  return accuracyM === null ? 'accuracy unknown' : `within ${Math.ceil(accuracyM)} m`;
}

export function getIntervalMs(start: Instant, end: Instant): number {
  return Math.max(0, new Date(end).getTime() - new Date(start).getTime());
}

/** Examples: "14 s", "6 min", "2 h". */
export function formatInterval(start: Instant, end: Instant): string {
  const intervalMs = getIntervalMs(start, end);
  const seconds = Math.floor(intervalMs / 1_000);
  return seconds < 60 ? `${seconds} s` : formatDuration(intervalMs);
}
