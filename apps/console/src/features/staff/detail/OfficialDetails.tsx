import { formatCityDate, formatMobile, formatWardRanges, hasPermission, type Official } from '@civic/contract';
import { Anchor, Group, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useNow } from '../../../services';
import { PropertyList } from '../../../ui/PropertyList';
import { useOfficial } from '../../session/officialContext';
import { IconList } from '../IconList';
import { formatWorkload, PERMISSION_DETAILS } from '../labels';
import { StateBadge } from '../StateBadge';
import { InvitationNotice } from './InvitationNotice';

export function OfficialDetails({ official }: { official: Official }): ReactElement {
  const { uid, state, mobile, permissions, openTaskCount } = official;
  const now = useNow();
  const canOpenTasks = hasPermission(useOfficial(), 'assignComplaints') && openTaskCount > 0;
  const workload = formatWorkload(official);
  const valuesByLabel = {
    Username: official.username,
    Email: official.email,
    Mobile: mobile && formatMobile(mobile),
    Department: official.department,
    Wards: formatWardRanges(official.wardNos),
    Work: canOpenTasks ? (
      <Anchor component={Link} to={`/complaints?officerUid=${uid}`} inherit>
        {workload}
      </Anchor>
    ) : (
      workload
    ),
    Added: formatCityDate(official.createdAt, now, 'en'),
  };

  return (
    <>
      <Group justify="space-between">
        <StateBadge state={state} />
        <Anchor component={Link} to={`/staff/audit-log?officialUid=${uid}`} fw={600}>
          View in the audit log
        </Anchor>
      </Group>
      {state === 'invited' && <InvitationNotice official={official} />}
      <PropertyList properties={Object.entries(valuesByLabel)} />
      <Title order={3}>Permissions</Title>
      {permissions.length > 0 ? (
        <IconList items={permissions.map((permission) => PERMISSION_DETAILS[permission])} />
      ) : (
        <Text c="dimmed">None. Sees only the complaints assigned to them, in the app and in the console.</Text>
      )}
    </>
  );
}
