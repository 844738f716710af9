import type { StaffComplaintSummary } from '@civic/contract';
import type { ReactElement } from 'react';
import { ErrorState } from '../../../ui/ErrorState';
import { ListSkeleton } from '../../../ui/ListSkeleton';
import { LoadErrorNotice } from '../../../ui/LoadErrorNotice';
import { isNotFoundError, NotFoundState } from '../../../ui/NotFoundState';
import { PageTitle } from '../../../ui/PageTitle';
import { PanelHeading, SidePanel } from '../../../ui/SidePanel';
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

  if (isNotFoundError(query.error)) {
    return (
      <SidePanel label={PANEL_LABEL} onClose={onClose}>
        <PageTitle title="Complaint not found" />
        <NotFoundState
          title="Complaint not found"
          message="The link may be wrong, or the complaint may be assigned to another officer."
          onBack={onClose}
        />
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

  return (
    <SidePanel
      label={PANEL_LABEL}
      header={<ComplaintHeading complaint={summary} />}
      footer={<ActionButtons complaint={summary} onAction={onAction} />}
      onClose={onClose}
    >
      <PageTitle title={summary.complaintId ?? 'Complaint'} />
      {query.isRefetchError && <StaleDataNotice query={query} />}
      {query.isLoadingError && <LoadErrorNotice title="Can't load the timeline" query={query} />}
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
  return <PanelHeading caption={getIdLabel(complaint)} title={useCategoryName(complaint.category)} />;
}
