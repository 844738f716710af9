import { formatCityDate, getCityDayOffset } from '@civic/contract';
import { formatDuration } from '../../ui/formatDuration';

/** A due time this near is shown as a countdown even if it falls after midnight. */
const COUNTDOWN_THRESHOLD_MS = 6 * 3_600_000;

/** Examples: "2 h overdue", "in 3 h", "Tomorrow", "12 Jan", "No due time". */
export function formatDueTime(dueAt: string | null, now: Date): string {
  if (dueAt === null) return 'No due time';
  const remainingMs = Date.parse(dueAt) - now.getTime();
  if (remainingMs < 0) return `${formatDuration(-remainingMs)} overdue`;

  const dayOffset = getCityDayOffset(dueAt, now);
  if (dayOffset === 0 || remainingMs <= COUNTDOWN_THRESHOLD_MS) return `in ${formatDuration(remainingMs)}`;
  return dayOffset === 1 ? 'Tomorrow' : formatCityDate(dueAt, now, 'en');
}
