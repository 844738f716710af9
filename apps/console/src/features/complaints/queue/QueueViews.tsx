import type { QueueView } from '@civic/contract';
import type { ReactElement } from 'react';
import { ViewChips } from '../../../ui/ViewChips';
import { useOfficial } from '../../session/officialContext';
import { useQueueCountsQuery } from '../queries';
import { formatFilters, getAvailableViews, getEffectiveView, selectView, useQueueFilters } from './queueFilters';

const VIEW_LABELS: Record<QueueView, string> = {
  open: 'Open',
  unassigned: 'Unassigned',
  overdue: 'Overdue',
  mine: 'Mine',
  all: 'All',
};

export function QueueViews(): ReactElement {
  const official = useOfficial();
  const { filters } = useQueueFilters();
  const { data: counts } = useQueueCountsQuery();

  const views = getAvailableViews(official).map((view) => ({
    label: VIEW_LABELS[view],
    count: view === 'all' ? undefined : counts?.[view],
    to: { search: formatFilters(selectView(filters, view)) },
    isCurrent: view === getEffectiveView(filters),
  }));
  return <ViewChips views={views} />;
}
