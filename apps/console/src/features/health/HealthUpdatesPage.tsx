import { staffHealthQuerySchema } from '@civic/contract';
import type { ReactElement } from 'react';
import { useLocation, useNavigate, useParams } from 'react-router';
import { Page, ResultsCard } from '../../ui/Page';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { useUrlFilters } from '../../ui/useUrlFilters';
import { WardFilter } from '../city/WardFilter';
import { HistoryPanel } from './HistoryPanel';
import { LatestUpdates } from './LatestUpdates';
import { useLatestUpdatesQuery } from './queries';

const filtersSchema = staffHealthQuerySchema.pick({ wardNo: true });

export function HealthUpdatesPage(): ReactElement {
  const { uid } = useParams();
  const navigate = useNavigate();
  const { search } = useLocation();
  const { filters, changeFilters, resetFilters } = useUrlFilters(filtersSchema);
  const { wardNo } = filters;
  const query = useLatestUpdatesQuery(wardNo);

  const panel = uid && (
    <HistoryPanel
      key={uid}
      uid={uid}
      listedEntry={query.data?.find((entry) => entry.uid === uid)}
      onClose={() => navigate({ pathname: '/health-updates', search })}
    />
  );

  return (
    <Page
      title="Health updates"
      description="Each resident’s latest update, breathlessness first. Every view is logged."
      actions={<WardFilter value={wardNo} onChange={(value) => changeFilters({ wardNo: value })} />}
      panel={panel}
    >
      {query.isRefetchError && <StaleDataNotice query={query} />}
      <ResultsCard key={wardNo}>
        <LatestUpdates query={query} wardNo={wardNo} onClearFilter={() => resetFilters()} />
      </ResultsCard>
    </Page>
  );
}
