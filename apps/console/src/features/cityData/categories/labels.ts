import type { ComplaintKind } from '@civic/contract';
import { formatQuantity } from '../../../ui/formatQuantity';

/** The names of the app's forms. */
export const KIND_LABELS: Record<ComplaintKind, string> = {
  issue: 'Report issue',
  sanitation: 'Sanitation',
  request: 'Request for new works',
  bin: 'Scan bin',
};

/** Examples: "36 hours", "72 hours (3 days)". */
export function formatDueHours(dueHours: number | null): string {
  if (dueHours === null) return 'No due time';
  const hoursText = formatQuantity(dueHours, 'hour');
  return dueHours % 24 === 0 ? `${hoursText} (${formatQuantity(dueHours / 24, 'day')})` : hoursText;
}
