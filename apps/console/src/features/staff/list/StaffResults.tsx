import { formatWardRanges, type Official, type Permission, PERMISSIONS } from '@civic/contract';
import { Button, Text } from '@mantine/core';
import { UsersIcon } from '@phosphor-icons/react';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useLocation } from 'react-router';
import { DataTable, RowLink, TableSkeleton } from '../../../ui/DataTable';
import { EmptyState } from '../../../ui/EmptyState';
import { ErrorState } from '../../../ui/ErrorState';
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
  { header: 'State', className: classes.state },
];

const EMPTY_CELL = (
  <Text span inherit c="dimmed">
    None
  </Text>
);

export function StaffResults({ query }: { query: UseQueryResult<Official[]> }): ReactElement {
  const { filters, setFilters } = useStaffFilters();
  if (query.isPending) return <TableSkeleton label="Staff" columns={COLUMNS} />;
  if (!query.data) return <ErrorState title="Can't load the staff" error={query.error} onRetry={query.refetch} />;

  const officials = filterOfficials(query.data, filters);
  if (officials.length === 0) {
    return (
      <EmptyState
        icon={UsersIcon}
        title="No officials match"
        message="Try another name, username or number, or fewer filters."
      >
        <Button variant="light" onClick={() => setFilters({})}>
          Show all staff
        </Button>
      </EmptyState>
    );
  }
  return (
    <DataTable label="Staff" columns={COLUMNS}>
      {officials.map((official) => (
        <OfficialRow key={official.uid} official={official} />
      ))}
    </DataTable>
  );
}

function OfficialRow({ official }: { official: Official }): ReactElement {
  const { uid, name, designation, department, wardNos, permissions, openTaskCount, state } = official;
  const { search } = useLocation();
  const isSignedIn = useOfficial().uid === uid;

  return (
    <tr>
      <td>
        <RowLink
          to={{ pathname: `/staff/${uid}`, search }}
          title={isSignedIn ? `${name} (you)` : name}
          subtitle={designation}
        />
      </td>
      <td className={classes.department}>{department ?? EMPTY_CELL}</td>
      <td className={classes.wards}>{formatWardRanges(wardNos) || EMPTY_CELL}</td>
      <td className={classes.permissions}>{summarizePermissions(permissions) || EMPTY_CELL}</td>
      <td>{openTaskCount.toLocaleString('en-IN')}</td>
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
