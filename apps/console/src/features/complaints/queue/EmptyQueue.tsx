import type { QueueView } from '@civic/contract';
import { hasPermission } from '@civic/contract';
import { Button } from '@mantine/core';
import { CheckCircleIcon, MagnifyingGlassIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../ui/EmptyState';
import { useOfficial } from '../../session/officialContext';
import { useQueueFilters } from './queueFilters';

const EMPTY_VIEW_TITLES: Record<QueueView, string> = {
  open: 'No open complaints',
  unassigned: 'Every complaint has an officer',
  overdue: 'Nothing is overdue',
  mine: 'Nothing is assigned to you',
  all: 'No complaints yet',
};

const OWN_COMPLAINTS_MESSAGE = 'You see only the complaints that are assigned to you.';

export function EmptyQueue(): ReactElement {
  const canSeeAll = hasPermission(useOfficial(), 'assignComplaints');
  const { filters, layout, changeFilters, resetFilters } = useQueueFilters();
  const { view, ...conditions } = filters;

  if (Object.values(conditions).some(Boolean)) {
    const message = filters.search
      ? 'Search for a complaint ID or its last digits, a 10-digit mobile number or whole words.'
      : 'Try another view or fewer filters.';
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="No complaints match"
        message={canSeeAll ? message : OWN_COMPLAINTS_MESSAGE}
      >
        <Button variant="light" onClick={() => resetFilters({ view, layout })}>
          Clear filters
        </Button>
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CheckCircleIcon}
      title={EMPTY_VIEW_TITLES[view]}
      message={canSeeAll ? 'This list updates by itself.' : OWN_COMPLAINTS_MESSAGE}
    >
      {view !== 'all' && (
        <Button variant="light" onClick={() => changeFilters({ view: 'all' })}>
          {canSeeAll ? 'Show all complaints' : 'Show all of yours'}
        </Button>
      )}
    </EmptyState>
  );
}
