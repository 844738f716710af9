import type { QueueView } from '@civic/contract';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useOfficial } from '../../session/officialContext';
import { useQueueCountsQuery } from '../queries';
import { formatFilters, getAvailableViews, getEffectiveView, selectView, useQueueFilters } from './queueFilters';
import classes from './ViewChips.module.css';

const VIEW_LABELS: Record<QueueView, string> = {
  open: 'Open',
  unassigned: 'Unassigned',
  overdue: 'Overdue',
  mine: 'Mine',
  all: 'All',
};

export function ViewChips(): ReactElement {
  const official = useOfficial();
  const { filters } = useQueueFilters();
  const { data: counts } = useQueueCountsQuery();

  return (
    <nav aria-label="Views" className={classes.chips}>
      {getAvailableViews(official).map((view) => (
        <Link
          key={view}
          to={{ search: formatFilters(selectView(filters, view)) }}
          aria-current={view === getEffectiveView(filters)}
          className={classes.chip}
        >
          {VIEW_LABELS[view]} {view !== 'all' && counts?.[view].toLocaleString('en-IN')}
        </Link>
      ))}
    </nav>
  );
}
