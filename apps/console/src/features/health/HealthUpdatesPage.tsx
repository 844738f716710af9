import { staffHealthQuerySchema } from '@civic/contract';
import type { ReactElement } from 'react';
import { useNavigate, useParams, useSearchParams } from 'react-router';
import { Page, ResultsCard } from '../../ui/Page';
import { PageTitle } from '../../ui/PageTitle';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { WardFilter } from '../city/WardFilter';
import { HistoryPanel } from './HistoryPanel';
import { LatestUpdates } from './LatestUpdates';
import { useLatestUpdatesQuery } from './queries';

export function HealthUpdatesPage(): ReactElement {
  const { uid } = useParams();
  const navigate = useNavigate();
  const [searchParams, setSearchParams] = useSearchParams();
  const wardNo = staffHealthQuerySchema.shape.wardNo.safeParse(searchParams.get('wardNo')).data;
  const query = useLatestUpdatesQuery(wardNo);

  const panel = uid && (
    <HistoryPanel
      key={uid}
      uid={uid}
      listedEntry={query.data?.find((entry) => entry.uid === uid)}
      onClose={() => navigate({ pathname: '/health-updates', search: searchParams.toString() })}
    />
  );

  return (
    <Page
      title="Health updates"
      description="Each resident’s latest update, breathlessness first. Every view is logged."
      actions={
        <WardFilter value={wardNo} onChange={(value) => setSearchParams(value ? { wardNo: String(value) } : {})} />
      }
      panel={panel}
    >
      {/* The browser's history keeps titles, so the title never names a resident. */}
      <PageTitle title="Health updates" />
      {query.isRefetchError && <StaleDataNotice query={query} />}
      <ResultsCard key={wardNo}>
        <LatestUpdates query={query} wardNo={wardNo} onClearFilter={() => setSearchParams({})} />
      </ResultsCard>
    </Page>
  );
}
