import { Flex } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useLocation, useNavigate, useParams } from 'react-router';
import { PageTitle } from '../../ui/PageTitle';
import { ActionDialog } from './actions/ActionDialog';
import type { ComplaintAction } from './actions/availableActions';
import { ComplaintPanel } from './detail/ComplaintPanel';
import { useQueueQuery } from './queries';
import { Queue } from './queue/Queue';
import { useQueueFilters } from './queue/queueFilters';

export function ComplaintsPage(): ReactElement {
  const { id } = useParams();
  const { search } = useLocation();
  const navigate = useNavigate();
  const queueQuery = useQueueQuery(useQueueFilters().filters);
  // The page owns the dialog, so its input survives a refresh that removes the row or empties the panel.
  const [action, setAction] = useState<ComplaintAction | null>(null);

  return (
    <Flex h="100%">
      <Queue query={queueQuery} onAction={setAction} />
      {id ? (
        <ComplaintPanel
          key={id}
          id={id}
          listedComplaint={queueQuery.data?.find((complaint) => complaint.id === id)}
          onAction={setAction}
          onClose={() => navigate({ pathname: '/complaints', search })}
        />
      ) : (
        <PageTitle title="Complaints" />
      )}
      {action && <ActionDialog action={action} onClose={() => setAction(null)} />}
    </Flex>
  );
}
