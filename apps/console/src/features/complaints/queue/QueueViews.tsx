import type { QueueView } from '@civic/contract';
import type { ReactElement } from 'react';
import { ViewChips } from '../../../ui/ViewChips';
import { useOfficial } from '../../session/officialContext';
import { useQueueCountsQuery } from '../queries';
import { getAvailableViews, getEffectiveFilters, selectView, useQueueFilters } from './queueFilters';

const VIEW_LABELS: Record<QueueView, string> = {
  open: 'Open',
  unassigned: 'Unassigned',
  overdue: 'Overdue',
  mine: 'Mine',
  all: 'All',
};

export function QueueViews(): ReactElement {
  const official = useOfficial();
  const { filters, formatChanges } = useQueueFilters();
  // Each count is the length of the list that its link opens.
  const { data: counts } = useQueueCountsQuery(selectView(filters, 'open'));

  const views = getAvailableViews(official).map((view) => ({
    label: VIEW_LABELS[view],
    count: view === 'all' ? undefined : counts?.[view],
    to: { search: formatChanges(selectView(filters, view)) },
    isCurrent: view === getEffectiveFilters(filters).view,
  }));
  return <ViewChips views={views} />;
}
