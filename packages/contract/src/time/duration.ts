const MINUTE_MS = 60_000;
const MAX_HOUR_COUNT = 47;

interface RoundedDuration {
  count: number;
  unit: 'minutes' | 'hours' | 'days';
}

/** Rounds to the nearest minute below an hour, hour below two days, and day from there. The minimum is 1 minute. */
export function roundDuration(durationMs: number): RoundedDuration {
  const minutes = durationMs / MINUTE_MS;
  if (Math.round(minutes) < 60) return { count: Math.max(1, Math.round(minutes)), unit: 'minutes' };
  const hours = minutes / 60;
  if (Math.round(hours) <= MAX_HOUR_COUNT) return { count: Math.round(hours), unit: 'hours' };
  return { count: Math.round(hours / 24), unit: 'days' };
}
