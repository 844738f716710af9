import { getQuarantineDayNo, type StaffHealthUpdate } from '@civic/contract';
import { Box, Button, Text } from '@mantine/core';
import { HeartbeatIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { NavLink, useLocation } from 'react-router';
import { useNow } from '../../services';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { formatDuration } from '../../ui/formatDuration';
import { ListSkeleton } from '../../ui/ListSkeleton';
import { NextPageButton } from '../../ui/NextPageButton';
import tableClasses from '../complaints/queue/QueueTable.module.css';
import { getAreaLabel } from './areaLabel';
import classes from './LatestUpdates.module.css';
import type { HealthQueryResult } from './queries';
import { Symptoms } from './Symptoms';

interface LatestUpdatesProps {
  query: HealthQueryResult;
  wardNo: number | undefined;
  onClearFilter: () => void;
}

export function LatestUpdates({ query, wardNo, onClearFilter }: LatestUpdatesProps): ReactElement {
  if (query.isPending)
    return (
      <Box p="lg">
        <ListSkeleton label="Loading health updates" rowCount={8} />
      </Box>
    );
  if (!query.data) return <ErrorState title="Can't load health updates" error={query.error} onRetry={query.refetch} />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon={HeartbeatIcon}
        title={wardNo ? `No health updates from Ward ${wardNo}` : 'No health updates yet'}
        message="Residents in home quarantine send them from the app."
      >
        {wardNo && (
          <Button variant="light" onClick={onClearFilter}>
            Show all wards
          </Button>
        )}
      </EmptyState>
    );
  }

  return (
    <>
      <table aria-label="Health updates" className={tableClasses.table}>
        <thead>
          <tr>
            <th scope="col" className={classes.resident}>
              Resident
            </th>
            <th scope="col" className={classes.area}>
              Area
            </th>
            <th scope="col">Symptoms</th>
            <th scope="col" className={classes.updated}>
              Updated
            </th>
          </tr>
        </thead>
        <tbody>
          {query.data.map((entry) => (
            <UpdateRow key={entry.id} entry={entry} />
          ))}
        </tbody>
      </table>
      <NextPageButton query={query} />
    </>
  );
}

function UpdateRow({ entry }: { entry: StaffHealthUpdate }): ReactElement {
  const { search } = useLocation();
  const ageMs = useNow().getTime() - Date.parse(entry.updatedAt);

  return (
    <tr className={tableClasses.row}>
      <td>
        <NavLink to={{ pathname: `/health-updates/${entry.uid}`, search }} className={tableClasses.link}>
          <Text fw={600}>{entry.name}</Text>
          <Text size="sm" c="dimmed">
            Age {entry.age}
          </Text>
        </NavLink>
      </td>
      <td className={classes.area}>{getAreaLabel(entry)}</td>
      <td>
        <Symptoms entry={entry} />
      </td>
      <td className={classes.updated}>
        <time dateTime={entry.updatedAt}>{formatDuration(ageMs)} ago</time>
        <Text size="sm" c="dimmed">
          Quarantine day {getQuarantineDayNo(entry)}
        </Text>
      </td>
    </tr>
  );
}
