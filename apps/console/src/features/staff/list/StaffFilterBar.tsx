import { type Official, officialStateSchema, PERMISSIONS } from '@civic/contract';
import { Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { FilterSelect } from '../../../ui/FilterSelect';
import { ViewChips } from '../../../ui/ViewChips';
import { WardFilter } from '../../city/WardFilter';
import { PERMISSION_DETAILS, STATE_LABELS } from '../labels';
import { listDepartments } from '../listDepartments';
import { formatUrlFilters } from '../useUrlFilters';
import { filterOfficials, useStaffFilters } from './staffFilters';

const PERMISSION_OPTIONS = PERMISSIONS.map((value) => ({ value, label: PERMISSION_DETAILS[value].label }));

export function StaffFilterBar({ officials }: { officials: Official[] | undefined }): ReactElement {
  const { filters, setFilters } = useStaffFilters();
  const views = [undefined, ...officialStateSchema.options].map((state) => ({
    label: state ? STATE_LABELS[state] : 'All',
    count: officials && filterOfficials(officials, { ...filters, state }).length,
    to: { search: formatUrlFilters({ ...filters, state }) },
    isCurrent: state === filters.state,
  }));
  // An active filter must be visible even if no official is in its department.
  const departments = listDepartments([...(officials ?? []), filters]);

  return (
    <Group justify="space-between" gap="sm">
      <ViewChips views={views} />
      <Group gap="sm">
        <WardFilter value={filters.wardNo} onChange={(wardNo) => setFilters({ ...filters, wardNo })} />
        <FilterSelect
          label="Department"
          resetLabel="All departments"
          options={departments.map((department) => ({ value: department, label: department }))}
          value={filters.department}
          onChange={(department) => setFilters({ ...filters, department })}
        />
        <FilterSelect
          label="Permission"
          resetLabel="Everyone"
          options={PERMISSION_OPTIONS}
          value={filters.permission}
          onChange={(permission) => setFilters({ ...filters, permission })}
        />
      </Group>
    </Group>
  );
}
