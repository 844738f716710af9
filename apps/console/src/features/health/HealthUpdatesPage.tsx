import { staffHealthQuerySchema } from '@civic/contract';
import { Group } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useLocation, useNavigate, useParams } from 'react-router';
import { Page, ResultsCard } from '../../ui/Page';
import { SearchField } from '../../ui/SearchField';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { formatUrlFilters, useUrlFilters } from '../../ui/useUrlFilters';
import { WardFilter } from '../city/WardFilter';
import { EmptyUpdates } from './EmptyUpdates';
import { HistoryPanel } from './HistoryPanel';
import { LatestUpdates } from './LatestUpdates';
import { useLatestUpdatesQuery } from './queries';

const urlFiltersSchema = staffHealthQuerySchema.pick({ wardNo: true });

export function HealthUpdatesPage(): ReactElement {
  const { uid } = useParams();
  const navigate = useNavigate();
  const location = useLocation();
  const { filters: urlFilters, changeFilters, resetFilters } = useUrlFilters(urlFiltersSchema);
  // Not in the URL: the browser's history would tell the computer's next user who is in quarantine.
  const [search, setSearch] = useState('');
  const filters = { ...urlFilters, search: search.trim() || undefined };
  const query = useLatestUpdatesQuery(filters);

  const panel = uid && (
    <HistoryPanel
      key={uid}
      uid={uid}
      listedEntry={query.data?.find((entry) => entry.uid === uid)}
      onClose={() => navigate({ pathname: '/health-updates', search: location.search })}
    />
  );

  return (
    <Page
      title="Health updates"
      description="Each resident’s latest update, breathlessness first. Every view is logged."
      panel={panel}
    >
      <Group gap="sm" wrap="nowrap">
        <SearchField label="Search name or mobile" value={search} onChange={setSearch} />
        <WardFilter value={filters.wardNo} onChange={(wardNo) => changeFilters({ wardNo })} />
      </Group>
      {query.isRefetchError && <StaleDataNotice query={query} />}
      <ResultsCard key={formatUrlFilters(filters)}>
        <LatestUpdates
          query={query}
          emptyState={<EmptyUpdates filters={filters} onClearWard={() => resetFilters()} />}
        />
      </ResultsCard>
    </Page>
  );
}
