import type { QueueFilters } from '@civic/contract';
import { formatFilters } from '../complaints/queue/queueFilters';

export function getQueuePath(filters: QueueFilters): string {
  return `/complaints?${formatFilters(filters)}`;
}
