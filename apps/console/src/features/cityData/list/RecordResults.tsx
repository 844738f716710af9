import type { CityRecord } from '@civic/contract';
import { Button, Group } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import { MagnifyingGlassIcon } from '@phosphor-icons/react';
import type { ReactElement, ReactNode } from 'react';
import { DataTable, TableSkeleton } from '../../../ui/DataTable';
import { EmptyState } from '../../../ui/EmptyState';
import { ErrorState } from '../../../ui/ErrorState';
import { NextPageButton } from '../../../ui/NextPageButton';
import type { RecordListQuery } from '../queries';
import type { RecordType } from '../recordType';
import { buildColumns, RecordRow, type SelectionColumn } from './RecordRow';
import { useCityFilters } from './useCityFilters';

interface RecordResultsProps<Row extends CityRecord, Input> {
  recordType: RecordType<Row, Input>;
  query: RecordListQuery<Row>;
  selectionColumn: SelectionColumn<Row> | undefined;
  createButtons: ReactNode;
}

export function RecordResults<Row extends CityRecord, Input>(props: RecordResultsProps<Row, Input>): ReactElement {
  const { recordType, query, selectionColumn, createButtons } = props;
  const { icon, pluralNoun, purpose } = recordType;
  const { filters, clearFilters } = useCityFilters();
  const tableProps = { label: upperFirst(pluralNoun), columns: buildColumns(recordType, selectionColumn) };

  if (query.isPending) return <TableSkeleton {...tableProps} />;
  if (!query.data) return <ErrorState title={`Can't load ${pluralNoun}`} error={query.error} onRetry={query.refetch} />;
  if (query.data.records.length === 0) {
    return Object.values(filters).some(Boolean) ? (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title={`No ${pluralNoun} match`}
        message="Check the spelling, or remove a filter."
      >
        <Button variant="light" onClick={clearFilters}>
          Show all {pluralNoun}
        </Button>
      </EmptyState>
    ) : (
      <EmptyState icon={icon} title={`No ${pluralNoun} yet`} message={purpose}>
        <Group gap="sm">{createButtons}</Group>
      </EmptyState>
    );
  }

  return (
    <>
      <DataTable {...tableProps}>
        {query.data.records.map((record) => (
          <RecordRow key={record.id} recordType={recordType} record={record} selectionColumn={selectionColumn} />
        ))}
      </DataTable>
      <NextPageButton query={query} />
    </>
  );
}
