import {
  formatCityDate,
  formatCityDateTime,
  getQuarantineDayNo,
  hasErrorCode,
  type StaffHealthUpdate,
} from '@civic/contract';
import { Button, Text, Title } from '@mantine/core';
import { MagnifyingGlassIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { useNow } from '../../services';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { ListSkeleton } from '../../ui/ListSkeleton';
import { NextPageButton } from '../../ui/NextPageButton';
import { SidePanel } from '../../ui/SidePanel';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { Reporter } from '../complaints/detail/Reporter';
import timelineClasses from '../complaints/detail/Timeline.module.css';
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
  const header = resident && (
    <>
      <Text size="sm" c="dimmed">
        {getAreaLabel(resident)}
      </Text>
      <Title order={2}>Health history</Title>
    </>
  );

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
  // The server answers invalidInput if the URL's `uid` is not a UUID.
  if (query.data?.length === 0 || hasErrorCode(query.error, 'invalidInput')) {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="Resident not found"
        message="The link may be wrong, or the resident may have deleted their account."
      >
        <Button variant="light" onClick={onClose}>
          Back to the list
        </Button>
      </EmptyState>
    );
  }
  if (!query.data) return <ErrorState title="Can't load the history" error={query.error} onRetry={query.refetch} />;

  return (
    <>
      <ol aria-label="Timeline" className={timelineClasses.timeline}>
        {query.data.map((entry) => (
          <HistoryItem key={entry.id} entry={entry} />
        ))}
      </ol>
      <NextPageButton query={query} />
    </>
  );
}

function HistoryItem({ entry }: { entry: StaffHealthUpdate }): ReactElement {
  const now = useNow();

  return (
    <li className={timelineClasses.event}>
      <div className={timelineClasses.heading}>
        <Text fw={600}>Day {getQuarantineDayNo(entry)}</Text>
        <time dateTime={entry.updatedAt} className={timelineClasses.time}>
          {formatCityDateTime(entry.updatedAt, now, 'en')}
        </time>
      </div>
      <Text size="sm" c="dimmed" mb="xs">
        Age {entry.age} · In quarantine from {formatCityDate(entry.quarantineStart, now, 'en')}
      </Text>
      <Symptoms entry={entry} />
    </li>
  );
}
