const MINUTE_MS = 60_000;

/** Examples: "40 min", "2 h", "3 days". The shortest result is "1 min". */
export function formatDuration(durationMs: number): string {
  const minutes = Math.max(1, Math.round(durationMs / MINUTE_MS));
  if (minutes < 60) return `${minutes} min`;
  const hours = Math.round(minutes / 60);
  return hours < 48 ? `${hours} h` : `${Math.floor(hours / 24)} days`;
}

/** Examples: "Just now", "2 h ago". */
export function formatAge(timestamp: string, now: Date): string {
  const ageMs = now.getTime() - Date.parse(timestamp);
  return ageMs < MINUTE_MS ? 'Just now' : `${formatDuration(ageMs)} ago`;
}
