import { Group, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { SearchField } from '../../../ui/SearchField';
import { StaleDataNotice } from '../../../ui/StaleDataNotice';
import { FilterBar } from './FilterBar';
import classes from './Queue.module.css';
import { formatFilters, useQueueFilters } from './queueFilters';
import { QueueResults, type QueueResultsProps } from './QueueResults';
import { QueueViews } from './QueueViews';

export function Queue({ query, onAction }: QueueResultsProps): ReactElement {
  const { filters, setFilters } = useQueueFilters();
  return (
    <div className={classes.queue}>
      <Group justify="space-between" wrap="nowrap" gap="lg">
        <Title order={1}>Complaints</Title>
        <SearchField
          label="Search ID, mobile or text"
          value={filters.search ?? ''}
          onChange={(search) => setFilters({ ...filters, search }, { replace: Boolean(filters.search) })}
        />
      </Group>
      <Group justify="space-between" gap="sm">
        <QueueViews />
        <FilterBar />
      </Group>
      {query.isRefetchError && <StaleDataNotice query={query} />}
      {/* The key resets the scroll position when the filters change. */}
      <div key={formatFilters(filters)} className={classes.results}>
        <QueueResults query={query} onAction={onAction} />
      </div>
    </div>
  );
}
