import { getQuarantineDayNo, type StaffHealthUpdate } from '@civic/contract';
import { Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useLocation } from 'react-router';
import { useNow } from '../../services';
import { RowLink } from '../../ui/DataTable';
import { formatAge } from '../../ui/formatDuration';
import { QueryTable } from '../../ui/QueryTable';
import { getAreaLabel } from './areaLabel';
import classes from './LatestUpdates.module.css';
import type { HealthQueryResult } from './queries';
import { Symptoms } from './Symptoms';

const COLUMNS = [
  { header: 'Resident', className: classes.resident },
  { header: 'Area', className: classes.area },
  { header: 'Symptoms' },
  { header: 'Updated', className: classes.updated },
];

interface LatestUpdatesProps {
  query: HealthQueryResult;
  emptyState: ReactNode;
}

export function LatestUpdates({ query, emptyState }: LatestUpdatesProps): ReactElement {
  return (
    <QueryTable
      label="Health updates"
      columns={COLUMNS}
      query={query}
      errorTitle="Can't load health updates"
      emptyState={emptyState}
    >
      {query.data?.map((entry) => (
        <UpdateRow key={entry.id} entry={entry} />
      ))}
    </QueryTable>
  );
}

function UpdateRow({ entry }: { entry: StaffHealthUpdate }): ReactElement {
  const { search } = useLocation();
  const now = useNow();

  return (
    <tr>
      <td>
        <RowLink
          to={{ pathname: `/health-updates/${entry.uid}`, search }}
          title={entry.name}
          subtitle={`Age ${entry.age}`}
        />
      </td>
      <td className={classes.area}>{getAreaLabel(entry)}</td>
      <td>
        <Symptoms entry={entry} />
      </td>
      <td className={classes.updated}>
        <time dateTime={entry.updatedAt}>{formatAge(entry.updatedAt, now)}</time>
        <Text size="sm" c="dimmed">
          Quarantine day {getQuarantineDayNo(entry)}
        </Text>
      </td>
    </tr>
  );
}
