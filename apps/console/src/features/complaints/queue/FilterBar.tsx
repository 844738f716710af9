import { complaintStatusSchema, hasPermission, STATUS_LABELS } from '@civic/contract';
import { Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { FilterSelect } from '../../../ui/FilterSelect';
import { useCategories } from '../../city/queries';
import { WardFilter } from '../../city/WardFilter';
import { useOfficial } from '../../session/officialContext';
import { getCategoryOptions } from '../labels';
import { DateFilter } from './DateFilter';
import { OfficerFilter } from './OfficerFilter';
import { useQueueFilters } from './queueFilters';

const STATUS_OPTIONS = complaintStatusSchema.options.map((status) => ({ value: status, label: STATUS_LABELS[status] }));

export function FilterBar(): ReactElement {
  const official = useOfficial();
  const { filters, setFilters } = useQueueFilters();
  const categoryOptions = getCategoryOptions(useCategories());

  return (
    <Group gap="sm">
      <WardFilter value={filters.wardNo} onChange={(wardNo) => setFilters({ ...filters, wardNo })} />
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
      {hasPermission(official, 'assignComplaints') && (
        <OfficerFilter value={filters.officerUid} onChange={(officerUid) => setFilters({ ...filters, officerUid })} />
      )}
      <DateFilter value={filters} onChange={(dateRange) => setFilters({ ...filters, ...dateRange })} />
    </Group>
  );
}
