import { Group } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useLocation, useNavigate, useParams } from 'react-router';
import { Page } from '../../ui/Page';
import { formatUrlFilters } from '../../ui/useUrlFilters';
import { ActionDialog } from './actions/ActionDialog';
import type { ComplaintAction } from './actions/availableActions';
import { ComplaintPanel } from './detail/ComplaintPanel';
import { QueueMap } from './map/QueueMap';
import { useQueueQuery } from './queries';
import { FilterBar } from './queue/FilterBar';
import { QueueActions } from './queue/QueueActions';
import { useQueueFilters } from './queue/queueFilters';
import { QueueList } from './queue/QueueList';
import { QueueViews } from './queue/QueueViews';

export function ComplaintsPage(): ReactElement {
  const { id } = useParams();
  const { search } = useLocation();
  const navigate = useNavigate();
  const { filters, layout } = useQueueFilters();
  const queueQuery = useQueueQuery(filters);
  // The page owns the dialog, so its input survives a refresh that removes the row or empties the panel.
  const [action, setAction] = useState<ComplaintAction | null>(null);

  // The list has the empty state of both layouts.
  const isMapShown = layout === 'map' && queueQuery.data?.length !== 0;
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
    <Page title="Complaints" documentTitle={id ? null : 'Complaints'} actions={<QueueActions />} panel={panel}>
      <Group justify="space-between" gap="sm">
        <QueueViews />
        <FilterBar />
      </Group>
      {isMapShown ? (
        <QueueMap key={formatUrlFilters(filters)} filters={filters} selectedId={id} onAction={setAction} />
      ) : (
        <QueueList key={formatUrlFilters(filters)} query={queueQuery} onAction={setAction} />
      )}
      {action && <ActionDialog action={action} onClose={() => setAction(null)} />}
    </Page>
  );
}
