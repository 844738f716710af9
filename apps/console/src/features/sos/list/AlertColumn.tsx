import { sosHistoryQuerySchema } from '@civic/contract';
import { Group, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import { SearchField } from '../../../ui/SearchField';
import { ViewChips } from '../../../ui/ViewChips';
import { ActiveAlerts } from './ActiveAlerts';
import classes from './AlertColumn.module.css';
import { AlertHistory } from './AlertHistory';
import { FeedIndicators } from './FeedIndicators';

/** The view and the search are in the URL. An invalid parameter is ignored. */
export function AlertColumn(): ReactElement {
  const [searchParams, setSearchParams] = useSearchParams();
  const isHistory = searchParams.get('view') === 'history';
  const search = sosHistoryQuerySchema.shape.search.safeParse(searchParams.get('search')).data;

  function changeSearch(text: string): void {
    setSearchParams({ view: 'history', ...(text !== '' && { search: text }) }, { replace: Boolean(search) });
  }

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
          <SearchField label="Search ID, mobile, name or area" value={search ?? ''} onChange={changeSearch} />
        )}
      </div>
      {/* The key resets the scroll position when the view or the search changes. */}
      <div key={searchParams.toString()} className={classes.results}>
        {isHistory ? <AlertHistory search={search} /> : <ActiveAlerts />}
      </div>
    </div>
  );
}
