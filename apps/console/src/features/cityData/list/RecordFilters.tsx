import type { CityRecord } from '@civic/contract';
import { Box, Group, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { FilterSelect } from '../../../ui/FilterSelect';
import { SearchField } from '../../../ui/SearchField';
import { formatQuantity } from '../../../ui/formatQuantity';
import type { RecordType } from '../recordType';
import { useCityFilters } from './useCityFilters';

interface RecordFiltersProps<Row extends CityRecord, Input> {
  recordType: RecordType<Row, Input>;
  totalCount: number | undefined;
  /** Further filters. */
  children: ReactNode;
}

export function RecordFilters<Row extends CityRecord, Input>({
  recordType: { searchLabel, noun, pluralNoun, deactivationEffect },
  totalCount,
  children,
}: RecordFiltersProps<Row, Input>): ReactElement {
  const { filters, changeFilters } = useCityFilters();

  return (
    <Group gap="sm">
      <Box flex="100 1 200px" maw={320}>
        <SearchField label={searchLabel} value={filters.search} onChange={(search) => changeFilters({ search })} />
      </Box>
      <Text aria-live="polite" c="dimmed" flex="auto" pl="xs">
        {totalCount !== undefined && formatQuantity(totalCount, noun, pluralNoun)}
      </Text>
      <Group gap="sm">
        {children}
        {deactivationEffect && (
          <FilterSelect
            label="Status"
            resetLabel="All statuses"
            options={[
              { value: 'active', label: 'Active' },
              { value: 'inactive', label: 'Inactive' },
            ]}
            value={filters.status}
            onChange={(status) => changeFilters({ status })}
          />
        )}
      </Group>
    </Group>
  );
}
