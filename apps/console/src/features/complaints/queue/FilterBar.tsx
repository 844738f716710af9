import { complaintStatusSchema, hasPermission, STATUS_LABELS } from '@civic/contract';
import { Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { DateFilter } from '../../../ui/DateFilter';
import { FilterSelect } from '../../../ui/FilterSelect';
import { useCategories } from '../../city/queries';
import { WardFilter } from '../../city/WardFilter';
import { useOfficial } from '../../session/officialContext';
import { getCategoryOptions } from '../labels';
import { OfficerFilter } from './OfficerFilter';
import { useQueueFilters } from './queueFilters';

const STATUS_OPTIONS = complaintStatusSchema.options.map((status) => ({ value: status, label: STATUS_LABELS[status] }));

export function FilterBar(): ReactElement {
  const official = useOfficial();
  const { filters, changeFilters } = useQueueFilters();
  const categoryOptions = getCategoryOptions(useCategories());

  return (
    <Group gap="sm">
      <WardFilter value={filters.wardNo} onChange={(wardNo) => changeFilters({ wardNo })} />
      <FilterSelect
        label="Category"
        resetLabel="All categories"
        fallbackLabel="One category"
        options={categoryOptions}
        value={filters.category}
        onChange={(category) => changeFilters({ category })}
      />
      <FilterSelect
        label="Status"
        resetLabel="All statuses"
        options={STATUS_OPTIONS}
        value={filters.status}
        onChange={(status) => changeFilters({ status })}
      />
      {hasPermission(official, 'assignComplaints') && (
        <OfficerFilter value={filters.officerUid} onChange={(officerUid) => changeFilters({ officerUid })} />
      )}
      <DateFilter eventLabel="Registered" value={filters} onChange={changeFilters} />
    </Group>
  );
}
