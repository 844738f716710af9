import { sosHistoryQuerySchema } from '@civic/contract';
import { Group, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { SearchField } from '../../../ui/SearchField';
import { formatUrlFilters, useUrlFilters } from '../../../ui/useUrlFilters';
import { ViewChips } from '../../../ui/ViewChips';
import { ActiveAlerts } from './ActiveAlerts';
import classes from './AlertColumn.module.css';
import { AlertHistory } from './AlertHistory';
import { FeedIndicators } from './FeedIndicators';

const filtersSchema = sosHistoryQuerySchema.pick({ search: true }).extend({ view: z.literal('history').optional() });

export function AlertColumn(): ReactElement {
  const { filters, changeFilters } = useUrlFilters(filtersSchema);
  const isHistory = filters.view === 'history';

  return (
    <div className={classes.column}>
      <div className={classes.controls}>
        <Group justify="space-between" gap="xs">
          <Title order={1}>SOS desk</Title>
          <FeedIndicators />
        </Group>
        <ViewChips
          views={[
            { label: 'Active', to: '/sos', isCurrent: !isHistory },
            { label: 'History', to: { search: 'view=history' }, isCurrent: isHistory },
          ]}
        />
        {isHistory && (
          <SearchField
            label="Search ID, mobile, name or area"
            value={filters.search}
            onChange={(search) => changeFilters({ search })}
          />
        )}
      </div>
      {/* The key resets the scroll position when the view or the search changes. */}
      <div key={formatUrlFilters(filters)} className={classes.results}>
        {isHistory ? <AlertHistory search={filters.search} /> : <ActiveAlerts />}
      </div>
    </div>
  );
}
