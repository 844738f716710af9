import type { CityRecord } from '@civic/contract';
import { Button, Group } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import { MagnifyingGlassIcon } from '@phosphor-icons/react';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '../../../ui/EmptyState';
import { QueryTable } from '../../../ui/QueryTable';
import type { RowSelection } from '../../../ui/useRowSelection';
import type { RecordListQuery } from '../queries';
import type { RecordType } from '../recordType';
import { buildColumns, RecordRow } from './RecordRow';
import { useCityFilters } from './useCityFilters';

interface RecordResultsProps<Row extends CityRecord, Input> {
  recordType: RecordType<Row, Input>;
  query: RecordListQuery<Row>;
  selection: RowSelection | undefined;
  createButtons: ReactNode;
}

export function RecordResults<Row extends CityRecord, Input>(props: RecordResultsProps<Row, Input>): ReactElement {
  const { recordType, query, selection, createButtons } = props;
  const { icon, pluralNoun, purpose } = recordType;
  const { filters, resetFilters } = useCityFilters();
  const emptyState = Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={`No ${pluralNoun} match`}
      message="Check the spelling, or remove a filter."
    >
      <Button variant="light" onClick={() => resetFilters()}>
        Show all {pluralNoun}
      </Button>
    </EmptyState>
  ) : (
    <EmptyState icon={icon} title={`No ${pluralNoun} yet`} message={purpose}>
      <Group gap="sm">{createButtons}</Group>
    </EmptyState>
  );

  return (
    <QueryTable
      label={upperFirst(pluralNoun)}
      columns={buildColumns(recordType, selection)}
      query={query}
      errorTitle={`Can't load ${pluralNoun}`}
      emptyState={emptyState}
    >
      {query.data?.records.map((record) => (
        <RecordRow key={record.id} recordType={recordType} record={record} selection={selection} />
      ))}
    </QueryTable>
  );
}
