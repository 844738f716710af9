import type { QueueFilters } from '@civic/contract';
import { formatUrlFilters } from '../../ui/useUrlFilters';

export function getQueuePath(filters: QueueFilters): string {
  return `/complaints?${formatUrlFilters(filters)}`;
}
