import { formatCityDate, getQuarantineDayNo, type StaffHealthUpdate } from '@civic/contract';
import type { ReactElement } from 'react';
import { useNow } from '../../services';
import { ErrorState } from '../../ui/ErrorState';
import { ListSkeleton } from '../../ui/ListSkeleton';
import { NextPageButton } from '../../ui/NextPageButton';
import { isNotFoundError, NotFoundState } from '../../ui/NotFoundState';
import { Reporter } from '../../ui/Reporter';
import { PanelHeading, SidePanel } from '../../ui/SidePanel';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { Timeline, TimelineItem } from '../../ui/Timeline';
import { getAreaLabel } from './areaLabel';
import { type HealthQueryResult, useHistoryQuery } from './queries';
import { Symptoms } from './Symptoms';

interface HistoryPanelProps {
  uid: string;
  /** The list's row for `uid`, which gives the contact details until the history has loaded. */
  listedEntry: StaffHealthUpdate | undefined;
  onClose: () => void;
}

export function HistoryPanel({ uid, listedEntry, onClose }: HistoryPanelProps): ReactElement {
  const query = useHistoryQuery(uid);
  const resident = query.data?.[0] ?? listedEntry;
  const header = resident && <PanelHeading caption={getAreaLabel(resident)} title="Health history" />;

  return (
    <SidePanel label="Health history" header={header} onClose={onClose}>
      {query.isRefetchError && <StaleDataNotice query={query} />}
      {resident && <Reporter name={resident.name} mobile={resident.mobile} />}
      <History query={query} onClose={onClose} />
    </SidePanel>
  );
}

function History({ query, onClose }: { query: HealthQueryResult; onClose: () => void }): ReactElement {
  if (query.isPending) return <ListSkeleton label="Loading the history" rowCount={3} />;
  if (query.data?.length === 0 || isNotFoundError(query.error)) {
    return (
      <NotFoundState
        title="Resident not found"
        message="The link may be wrong, or the resident may have deleted their account."
        onBack={onClose}
      />
    );
  }
  if (!query.data) return <ErrorState title="Can't load the history" error={query.error} onRetry={query.refetch} />;

  return (
    <>
      <Timeline>
        {query.data.map((entry) => (
          <HistoryItem key={entry.id} entry={entry} />
        ))}
      </Timeline>
      <NextPageButton query={query} />
    </>
  );
}

function HistoryItem({ entry }: { entry: StaffHealthUpdate }): ReactElement {
  const now = useNow();

  return (
    <TimelineItem
      at={entry.updatedAt}
      title={`Day ${getQuarantineDayNo(entry)}`}
      caption={`Age ${entry.age} · In quarantine from ${formatCityDate(entry.quarantineStart, now, 'en')}`}
    >
      <Symptoms entry={entry} />
    </TimelineItem>
  );
}
