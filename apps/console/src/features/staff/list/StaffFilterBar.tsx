import { type Official, officialStateSchema, PERMISSIONS } from '@civic/contract';
import { Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { FilterSelect } from '../../../ui/FilterSelect';
import { ViewChips } from '../../../ui/ViewChips';
import { WardFilter } from '../../city/WardFilter';
import { PERMISSION_DETAILS, STATE_LABELS } from '../labels';
import { filterOfficials, useStaffFilters } from './staffFilters';

const PERMISSION_OPTIONS = PERMISSIONS.map((value) => ({ value, label: PERMISSION_DETAILS[value].label }));

export function StaffFilterBar({ officials }: { officials: Official[] | undefined }): ReactElement {
  const { filters, formatChanges, changeFilters } = useStaffFilters();
  const views = [undefined, ...officialStateSchema.options].map((state) => ({
    label: state ? STATE_LABELS[state] : 'All',
    count: officials && filterOfficials(officials, { ...filters, state }).length,
    to: { search: formatChanges({ state }) },
    isCurrent: state === filters.state,
  }));
  const departments = [...new Set(officials?.flatMap(({ department }) => department ?? []))].sort((a, b) =>
    a.localeCompare(b),
  );

  return (
    <Group justify="space-between" gap="sm">
      <ViewChips views={views} />
      <Group gap="sm">
        <WardFilter value={filters.wardNo} onChange={(wardNo) => changeFilters({ wardNo })} />
        <FilterSelect
          label="Department"
          resetLabel="All departments"
          options={departments.map((department) => ({ value: department, label: department }))}
          value={filters.department}
          onChange={(department) => changeFilters({ department })}
        />
        <FilterSelect
          label="Permission"
          resetLabel="Everyone"
          options={PERMISSION_OPTIONS}
          value={filters.permission}
          onChange={(permission) => changeFilters({ permission })}
        />
      </Group>
    </Group>
  );
}
