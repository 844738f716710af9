import { roundDuration } from '@civic/contract';

const MINUTE_MS = 60_000;
const UNIT_LABELS = { minutes: 'min', hours: 'h', days: 'days' };

/** Examples: "40 min", "2 h", "3 days". The shortest result is "1 min". */
export function formatDuration(durationMs: number): string {
  const { count, unit } = roundDuration(durationMs);
  return `${count} ${UNIT_LABELS[unit]}`;
}

/** Examples: "Just now", "2 h ago". */
export function formatAge(timestamp: string, now: Date): string {
  const ageMs = now.getTime() - Date.parse(timestamp);
  return ageMs < MINUTE_MS ? 'Just now' : `${formatDuration(ageMs)} ago`;
}
