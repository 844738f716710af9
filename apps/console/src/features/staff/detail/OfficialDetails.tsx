import { formatCityDate, formatMobile, formatWardRanges, type Official } from '@civic/contract';
import { Anchor, Group, Text, Title } from '@mantine/core';
import { Fragment, type ReactElement } from 'react';
import { Link } from 'react-router';
import { useNow } from '../../../services';
import { IconList } from '../IconList';
import { formatWorkload, PERMISSION_DETAILS } from '../labels';
import { StateBadge } from '../StateBadge';
import { InvitationNotice } from './InvitationNotice';
import classes from './OfficialDetails.module.css';

export function OfficialDetails({ official }: { official: Official }): ReactElement {
  const { uid, state, mobile, permissions } = official;
  const now = useNow();
  const facts = {
    Username: official.username,
    Email: official.email,
    Mobile: mobile && formatMobile(mobile),
    Department: official.department,
    Wards: formatWardRanges(official.wardNos),
    Work: formatWorkload(official),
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
      <dl className={classes.facts}>
        {Object.entries(facts).map(([label, value]) => (
          <Fragment key={label}>
            <dt>{label}</dt>
            <dd>{value || 'None'}</dd>
          </Fragment>
        ))}
      </dl>
      <Title order={3}>Permissions</Title>
      {permissions.length > 0 ? (
        <IconList items={permissions.map((permission) => PERMISSION_DETAILS[permission])} />
      ) : (
        <Text c="dimmed">None. Sees only the complaints assigned to them, in the app and in the console.</Text>
      )}
    </>
  );
}
