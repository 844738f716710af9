import { staffHealthQuerySchema } from '@civic/contract';
import { Flex, Group, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { useNavigate, useParams, useSearchParams } from 'react-router';
import { PageTitle } from '../../ui/PageTitle';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { WardFilter } from '../city/WardFilter';
import layoutClasses from '../complaints/queue/Queue.module.css';
import { RequirePermission } from '../session/RequirePermission';
import { HistoryPanel } from './HistoryPanel';
import { LatestUpdates } from './LatestUpdates';
import { useLatestUpdatesQuery } from './queries';

export function HealthUpdatesPage(): ReactElement {
  return (
    <RequirePermission permission="readHealth">
      <PageContent />
    </RequirePermission>
  );
}

function PageContent(): ReactElement {
  const { uid } = useParams();
  const navigate = useNavigate();
  const [searchParams, setSearchParams] = useSearchParams();
  const wardNo = staffHealthQuerySchema.shape.wardNo.safeParse(searchParams.get('wardNo')).data;
  const query = useLatestUpdatesQuery(wardNo);

  return (
    <Flex h="100%">
      {/* The browser's history keeps titles, so the title never names a resident. */}
      <PageTitle title="Health updates" />
      <div className={layoutClasses.queue}>
        <Group justify="space-between" align="flex-start" wrap="nowrap" gap="lg">
          <div>
            <Title order={1}>Health updates</Title>
            <Text c="dimmed">Each resident’s latest update, breathlessness first. Every view is logged.</Text>
          </div>
          <WardFilter value={wardNo} onChange={(value) => setSearchParams(value ? { wardNo: String(value) } : {})} />
        </Group>
        {query.isRefetchError && <StaleDataNotice query={query} />}
        {/* The key resets the scroll position when the filter changes. */}
        <div key={wardNo} className={layoutClasses.results}>
          <LatestUpdates query={query} wardNo={wardNo} onClearFilter={() => setSearchParams({})} />
        </div>
      </div>
      {uid && (
        <HistoryPanel
          key={uid}
          uid={uid}
          listedEntry={query.data?.find((entry) => entry.uid === uid)}
          onClose={() => navigate({ pathname: '/health-updates', search: searchParams.toString() })}
        />
      )}
    </Flex>
  );
}
