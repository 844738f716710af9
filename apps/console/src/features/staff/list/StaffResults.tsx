import { formatWardRanges, type Official, type Permission, PERMISSIONS } from '@civic/contract';
import { Button, Text } from '@mantine/core';
import { UsersIcon } from '@phosphor-icons/react';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useLocation } from 'react-router';
import { RowLink } from '../../../ui/DataTable';
import { EmptyState } from '../../../ui/EmptyState';
import { formatCount } from '../../../ui/formatQuantity';
import { QueryTable } from '../../../ui/QueryTable';
import { useOfficial } from '../../session/officialContext';
import { PERMISSION_DETAILS } from '../labels';
import { StateBadge } from '../StateBadge';
import { filterOfficials, useStaffFilters } from './staffFilters';
import classes from './StaffResults.module.css';

const COLUMNS = [
  { header: 'Official' },
  { header: 'Department', className: classes.department },
  { header: 'Wards', className: classes.wards },
  { header: 'Permissions', className: classes.permissions },
  { header: 'Open tasks', className: classes.tasks },
  { header: 'Status', className: classes.state },
];

const EMPTY_CELL = (
  <Text span inherit c="dimmed">
    None
  </Text>
);

export function StaffResults({ query }: { query: UseQueryResult<Official[]> }): ReactElement {
  const { filters, resetFilters } = useStaffFilters();
  const officials = query.data && filterOfficials(query.data, filters);
  const emptyState = (
    <EmptyState
      icon={UsersIcon}
      title="No officials match"
      message="Try another name, username or number, or fewer filters."
    >
      <Button variant="light" onClick={() => resetFilters()}>
        Show all staff
      </Button>
    </EmptyState>
  );

  return (
    <QueryTable label="Staff" columns={COLUMNS} query={query} errorTitle="Can't load the staff" emptyState={emptyState}>
      {officials?.map((official) => (
        <OfficialRow key={official.uid} official={official} />
      ))}
    </QueryTable>
  );
}

function OfficialRow({ official }: { official: Official }): ReactElement {
  const { uid, name, designation, department, wardNos, permissions, openTaskCount, state } = official;
  const { search } = useLocation();
  const isCurrentOfficial = useOfficial().uid === uid;

  return (
    <tr>
      <td>
        <RowLink
          to={{ pathname: `/staff/${uid}`, search }}
          title={isCurrentOfficial ? `${name} (you)` : name}
          subtitle={designation}
        />
      </td>
      <td className={classes.department}>{department ?? EMPTY_CELL}</td>
      <td className={classes.wards}>{formatWardRanges(wardNos) || EMPTY_CELL}</td>
      <td className={classes.permissions}>{summarizePermissions(permissions) || EMPTY_CELL}</td>
      <td>{formatCount(openTaskCount)}</td>
      <td>
        <StateBadge state={state} />
      </td>
    </tr>
  );
}

function summarizePermissions(permissions: Permission[]): string {
  if (permissions.length === PERMISSIONS.length) return 'All permissions';
  return permissions.map((permission) => PERMISSION_DETAILS[permission].label).join(', ');
}
