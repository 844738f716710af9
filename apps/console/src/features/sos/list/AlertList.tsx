import { getSosReference, type StaffSosAlert } from '@civic/contract';
import { Group, Text } from '@mantine/core';
import { HandPalmIcon, WarningCircleIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { NavLink, useLocation } from 'react-router';
import { ToneBadge } from '../../../ui/ToneBadge';
import { STATUS_APPEARANCES } from '../appearance';
import { ElapsedTime } from '../ElapsedTime';
import { getAreaLabel, TYPE_LABELS } from '../labels';
import { TypeTile } from '../TypeTile';
import classes from './AlertList.module.css';

export function AlertList({ label, alerts }: { label: string; alerts: StaffSosAlert[] }): ReactElement {
  return (
    <ul aria-label={label} className={classes.list}>
      {alerts.map((alert) => (
        <li key={alert.id}>
          <AlertCard alert={alert} />
        </li>
      ))}
    </ul>
  );
}

function AlertCard({ alert }: { alert: StaffSosAlert }): ReactElement {
  const { search } = useLocation();
  const { id, type, status, raisedAt, falseAlarmReportedAt, forwardState } = alert;
  return (
    <NavLink to={{ pathname: `/sos/${id}`, search }} data-status={status} className={classes.card}>
      <TypeTile alert={alert} size={44} />
      <div className={classes.summary}>
        <Group justify="space-between" gap="sm" wrap="nowrap">
          <Text size="lg" fw={600} lh={1.3}>
            {TYPE_LABELS[type]}
          </Text>
          <Text c="dimmed" fw={600} flex="none">
            <ElapsedTime since={raisedAt} />
          </Text>
        </Group>
        <Text size="sm" c="dimmed">
          {getAreaLabel(alert)} · <span className={classes.reference}>{getSosReference(alert)}</span>
        </Text>
        <Group gap={6} mt="sm">
          <ToneBadge {...STATUS_APPEARANCES[status]} label={status} />
          {falseAlarmReportedAt && status !== 'Cancelled' && (
            <ToneBadge tone="warning" icon={HandPalmIcon} label="False alarm reported" />
          )}
          {forwardState === 'refused' && <ToneBadge tone="danger" icon={WarningCircleIcon} label="Not forwarded" />}
        </Group>
      </div>
    </NavLink>
  );
}
