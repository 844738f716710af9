import { complaintStatusSchema } from '@civic/contract';
import { Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { FilterSelect } from '../../../ui/FilterSelect';
import { useAreas, useCategories } from '../../city/queries';
import { STATUS_LABELS } from '../labels';
import { useQueueFilters } from './queueFilters';

const STATUS_OPTIONS = complaintStatusSchema.options.map((status) => ({ value: status, label: STATUS_LABELS[status] }));

export function FilterBar(): ReactElement {
  const { filters, setFilters } = useQueueFilters();
  const wardNos = new Set(useAreas().map((area) => area.wardNo));
  // An active filter must be visible even if no area lies in its ward.
  if (filters.wardNo) wardNos.add(filters.wardNo);
  const wardOptions = [...wardNos].sort((a, b) => a - b).map((wardNo) => ({ value: wardNo, label: `Ward ${wardNo}` }));
  const categoryOptions = useCategories()
    .map(({ code, name }) => ({ value: code, label: name }))
    .sort((a, b) => a.label.localeCompare(b.label));

  return (
    <Group gap="sm">
      <FilterSelect
        label="Ward"
        resetLabel="All wards"
        options={wardOptions}
        value={filters.wardNo}
        onChange={(wardNo) => setFilters({ ...filters, wardNo })}
      />
      <FilterSelect
        label="Category"
        resetLabel="All categories"
        options={categoryOptions}
        value={filters.category}
        onChange={(category) => setFilters({ ...filters, category })}
      />
      <FilterSelect
        label="Status"
        resetLabel="All statuses"
        options={STATUS_OPTIONS}
        value={filters.status}
        onChange={(status) => setFilters({ ...filters, status })}
      />
    </Group>
  );
}
