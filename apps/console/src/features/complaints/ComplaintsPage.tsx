import { Group } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useLocation, useNavigate, useParams } from 'react-router';
import { Page, ResultsCard } from '../../ui/Page';
import { PageTitle } from '../../ui/PageTitle';
import { SearchField } from '../../ui/SearchField';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { ActionDialog } from './actions/ActionDialog';
import type { ComplaintAction } from './actions/availableActions';
import { ComplaintPanel } from './detail/ComplaintPanel';
import { useQueueQuery } from './queries';
import { FilterBar } from './queue/FilterBar';
import { formatFilters, useQueueFilters } from './queue/queueFilters';
import { QueueResults } from './queue/QueueResults';
import { QueueViews } from './queue/QueueViews';

export function ComplaintsPage(): ReactElement {
  const { id } = useParams();
  const { search } = useLocation();
  const navigate = useNavigate();
  const { filters, setFilters } = useQueueFilters();
  const queueQuery = useQueueQuery(filters);
  // The page owns the dialog, so its input survives a refresh that removes the row or empties the panel.
  const [action, setAction] = useState<ComplaintAction | null>(null);

  const searchField = (
    <SearchField
      label="Search ID, mobile or text"
      value={filters.search ?? ''}
      onChange={(search) => setFilters({ ...filters, search }, { replace: Boolean(filters.search) })}
    />
  );
  const panel = id && (
    <ComplaintPanel
      key={id}
      id={id}
      listedComplaint={queueQuery.data?.find((complaint) => complaint.id === id)}
      onAction={setAction}
      onClose={() => navigate({ pathname: '/complaints', search })}
    />
  );

  return (
    <Page title="Complaints" actions={searchField} panel={panel}>
      {!id && <PageTitle title="Complaints" />}
      <Group justify="space-between" gap="sm">
        <QueueViews />
        <FilterBar />
      </Group>
      {queueQuery.isRefetchError && <StaleDataNotice query={queueQuery} />}
      <ResultsCard key={formatFilters(filters)}>
        <QueueResults query={queueQuery} onAction={setAction} />
      </ResultsCard>
      {action && <ActionDialog action={action} onClose={() => setAction(null)} />}
    </Page>
  );
}
