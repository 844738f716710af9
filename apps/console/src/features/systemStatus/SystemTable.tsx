import { formatCityDateTime, type SystemStatus } from '@civic/contract';
import { Group, Text } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { useNow } from '../../services';
import { getColor } from '../../ui/cssVariables';
import { RowLink } from '../../ui/DataTable';
import { formatAge, formatDuration } from '../../ui/formatDuration';
import { formatCount } from '../../ui/formatQuantity';
import { IconTile } from '../../ui/IconTile';
import { QueryTable } from '../../ui/QueryTable';
import { ToneBadge } from '../../ui/ToneBadge';
import { CAUSE_LABELS, STATE_BADGES } from './labels';
import { SYSTEM_STATUS_PATH, SYSTEMS } from './systems';
import classes from './SystemTable.module.css';

const COLUMNS = [
  { header: 'System' },
  { header: 'Status', className: classes.state },
  { header: 'Last success', className: classes.lastSuccess },
  { header: 'Last failure', className: classes.lastFailure },
  { header: 'Backlog', className: classes.deliveries },
];

export function SystemTable({ query }: { query: UseQueryResult<SystemStatus[]> }): ReactElement {
  return (
    <QueryTable label="Systems" columns={COLUMNS} query={query} errorTitle="Can't load the system status">
      {query.data?.map((status) => (
        <SystemRow key={status.system} status={status} />
      ))}
    </QueryTable>
  );
}

function SystemRow({ status }: { status: SystemStatus }): ReactElement {
  const { system, state, lastSuccessAt, lastFailure, backlog } = status;
  const { name, purpose, icon } = SYSTEMS[system];
  const now = useNow();

  return (
    <tr>
      <td>
        <Group gap="md" wrap="nowrap">
          <div className={classes.tile}>
            <IconTile icon={icon} size={38} />
          </div>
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
          {formatCount(failedCount)} failed
        </Text>
      )}
      {oldestQueuedAt && (
        <>
          {formatCount(waitingCount)} waiting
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
