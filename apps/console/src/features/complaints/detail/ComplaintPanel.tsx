import { hasErrorCode, type StaffComplaintSummary } from '@civic/contract';
import { Button, Text, Title } from '@mantine/core';
import { MagnifyingGlassIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../ui/EmptyState';
import { getErrorMessage } from '../../../ui/errorMessages';
import { ErrorState } from '../../../ui/ErrorState';
import { ListSkeleton } from '../../../ui/ListSkeleton';
import { Notice } from '../../../ui/Notice';
import { PageTitle } from '../../../ui/PageTitle';
import { SidePanel } from '../../../ui/SidePanel';
import { StaleDataNotice } from '../../../ui/StaleDataNotice';
import { useCategoryName } from '../../city/queries';
import { ActionButtons } from '../actions/ActionButtons';
import type { ComplaintAction } from '../actions/availableActions';
import { getIdLabel } from '../labels';
import { useComplaintQuery } from '../queries';
import { ComplaintDetails } from './ComplaintDetails';

const PANEL_LABEL = 'Complaint details';

interface ComplaintPanelProps {
  id: string;
  /** The queue's row for `id`, which is shown until the full complaint has loaded. */
  listedComplaint: StaffComplaintSummary | undefined;
  onAction: (action: ComplaintAction) => void;
  onClose: () => void;
}

export function ComplaintPanel({ id, listedComplaint, onAction, onClose }: ComplaintPanelProps): ReactElement {
  const query = useComplaintQuery(id);
  const summary = query.data ?? listedComplaint;

  // The server answers invalidInput if the URL's `id` is not a UUID.
  if (hasErrorCode(query.error, 'notFound') || hasErrorCode(query.error, 'invalidInput')) {
    return (
      <SidePanel label={PANEL_LABEL} onClose={onClose}>
        <PageTitle title="Complaint not found" />
        <EmptyState
          icon={MagnifyingGlassIcon}
          title="Complaint not found"
          message="The link may be wrong, or the complaint may be assigned to another officer."
        >
          <Button variant="light" onClick={onClose}>
            Back to the list
          </Button>
        </EmptyState>
      </SidePanel>
    );
  }

  if (!summary) {
    return (
      <SidePanel label={PANEL_LABEL} onClose={onClose}>
        <PageTitle title="Complaint" />
        {query.isError ? (
          <ErrorState title="Can't load this complaint" error={query.error} onRetry={query.refetch} />
        ) : (
          <ListSkeleton label="Loading the complaint" rowCount={6} />
        )}
      </SidePanel>
    );
  }

  const retryButton = (
    <Button variant="default" size="xs" onClick={() => query.refetch()}>
      Retry
    </Button>
  );
  return (
    <SidePanel
      label={PANEL_LABEL}
      header={<ComplaintHeading complaint={summary} />}
      footer={<ActionButtons complaint={summary} onAction={onAction} />}
      onClose={onClose}
    >
      <PageTitle title={summary.complaintId ?? 'Complaint'} />
      {query.isRefetchError && <StaleDataNotice query={query} />}
      {query.isLoadingError && (
        <Notice tone="danger" title="Can't load the timeline" action={retryButton}>
          {getErrorMessage(query.error)}
        </Notice>
      )}
      <ComplaintDetails
        summary={summary}
        complaint={query.data}
        onCorrect={() => onAction({ kind: 'correct', complaint: summary })}
      />
      {query.isPending && <ListSkeleton label="Loading the timeline" rowCount={3} />}
    </SidePanel>
  );
}

function ComplaintHeading({ complaint }: { complaint: StaffComplaintSummary }): ReactElement {
  const categoryName = useCategoryName(complaint.category);
  return (
    <>
      <Text size="sm" c="dimmed">
        {getIdLabel(complaint)}
      </Text>
      <Title order={2}>{categoryName}</Title>
    </>
  );
}
