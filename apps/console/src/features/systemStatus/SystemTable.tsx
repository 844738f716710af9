import { formatCityDateTime, type SystemStatus } from '@civic/contract';
import { Center, Group, Text } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { useNow } from '../../services';
import { getColor, getToneStyle } from '../../ui/cssVariables';
import { DataTable, RowLink, TableSkeleton } from '../../ui/DataTable';
import { ErrorState } from '../../ui/ErrorState';
import { formatDuration } from '../../ui/formatDuration';
import { ToneBadge } from '../../ui/ToneBadge';
import { CAUSE_LABELS, formatAge, STATE_BADGES } from './labels';
import { SYSTEM_STATUS_PATH, SYSTEMS } from './systems';
import classes from './SystemTable.module.css';

const COLUMNS = [
  { header: 'System' },
  { header: 'State', className: classes.state },
  { header: 'Last success', className: classes.lastSuccess },
  { header: 'Last failure', className: classes.lastFailure },
  { header: 'Backlog', className: classes.deliveries },
];

export function SystemTable({ query }: { query: UseQueryResult<SystemStatus[]> }): ReactElement {
  if (query.isPending) return <TableSkeleton label="Systems" columns={COLUMNS} />;
  if (!query.data)
    return <ErrorState title="Can't load the system status" error={query.error} onRetry={query.refetch} />;
  return (
    <DataTable label="Systems" columns={COLUMNS}>
      {query.data.map((status) => (
        <SystemRow key={status.system} status={status} />
      ))}
    </DataTable>
  );
}

function SystemRow({ status }: { status: SystemStatus }): ReactElement {
  const { system, state, lastSuccessAt, lastFailure, backlog } = status;
  const { name, purpose, icon: SystemIcon } = SYSTEMS[system];
  const now = useNow();

  return (
    <tr>
      <td>
        <Group gap="md" wrap="nowrap">
          <Center w={38} h={38} flex="none" bdrs={10} className={classes.tile} style={getToneStyle('primary')}>
            <SystemIcon size={22} weight="duotone" />
          </Center>
          <RowLink to={`${SYSTEM_STATUS_PATH}/${system}`} title={name} subtitle={purpose} />
        </Group>
      </td>
      <td>
        <ToneBadge {...STATE_BADGES[state]} />
      </td>
      <td className={classes.lastSuccess}>
        {lastSuccessAt && formatAge(lastSuccessAt, now)}
        <Caption>{lastSuccessAt ? formatCityDateTime(lastSuccessAt, now, 'en') : 'None'}</Caption>
      </td>
      <td className={classes.lastFailure}>
        {lastFailure && formatAge(lastFailure.at, now)}
        <Caption>{lastFailure ? CAUSE_LABELS[lastFailure.cause] : 'None'}</Caption>
      </td>
      <td className={classes.deliveries}>
        <Backlog backlog={backlog} now={now} />
      </td>
    </tr>
  );
}

function Backlog({ backlog, now }: { backlog: SystemStatus['backlog']; now: Date }): ReactElement {
  if (!backlog) return <Caption>No queue</Caption>;
  const { failedCount, waitingCount, oldestQueuedAt } = backlog;
  if (failedCount + waitingCount === 0) return <Caption>Nothing waiting</Caption>;
  return (
    <>
      {failedCount > 0 && (
        <Text inherit fw={600} c={getColor('danger')}>
          {failedCount.toLocaleString('en-IN')} failed
        </Text>
      )}
      {oldestQueuedAt && (
        <>
          {waitingCount.toLocaleString('en-IN')} waiting
          <Caption>Oldest {formatDuration(now.getTime() - Date.parse(oldestQueuedAt))}</Caption>
        </>
      )}
    </>
  );
}

function Caption({ children }: PropsWithChildren): ReactElement {
  return (
    <Text size="sm" c="dimmed">
      {children}
    </Text>
  );
}
