import type { CityRecord } from '@civic/contract';
import { Button } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from '../../../ui/ErrorState';
import { ListSkeleton } from '../../../ui/ListSkeleton';
import { isNotFoundError, NotFoundState } from '../../../ui/NotFoundState';
import { PropertyList } from '../../../ui/PropertyList';
import { PanelHeading, SidePanel } from '../../../ui/SidePanel';
import { useRecordQuery } from '../queries';
import { listDetailProperties, type RecordType } from '../recordType';
import { ActivationBadge } from './ActivationBadge';
import { ActivationButton } from './ActivationButton';
import { PropertyText } from './PropertyText';

interface RecordPanelProps<Row extends CityRecord, Input> {
  recordType: RecordType<Row, Input>;
  id: string;
  /** The list's row for `id`, which is shown until the record itself has loaded. */
  listedRecord: Row | undefined;
  renderDetails: ((record: Row) => ReactNode) | undefined;
  onEdit: (record: Row) => void;
  onClose: () => void;
}

export function RecordPanel<Row extends CityRecord, Input>(props: RecordPanelProps<Row, Input>): ReactElement {
  const { recordType, id, listedRecord, renderDetails, onEdit, onClose } = props;
  const query = useRecordQuery(recordType.resource, id);
  const record = query.data ?? listedRecord;
  const typeName = upperFirst(recordType.noun);

  if (!record) {
    return (
      <SidePanel label={`${typeName} details`} onClose={onClose}>
        <MissingRecord noun={recordType.noun} query={query} onClose={onClose} />
      </SidePanel>
    );
  }

  const properties = listDetailProperties(recordType).map(({ label, format }): [string, ReactNode] => {
    const text = format(record);
    return [label, text && <PropertyText text={text} />];
  });
  const header = (
    <PanelHeading caption={typeName} title={recordType.title.format(record)}>
      {record.active !== undefined && <ActivationBadge active={record.active} />}
    </PanelHeading>
  );
  const footer = (
    <>
      {record.active !== undefined && <ActivationButton recordType={recordType} record={record} />}
      <Button flex={1} onClick={() => onEdit(record)}>
        Edit
      </Button>
    </>
  );

  return (
    <SidePanel label={`${typeName} details`} header={header} footer={footer} onClose={onClose}>
      <PropertyList properties={properties} />
      {renderDetails?.(record)}
    </SidePanel>
  );
}

interface MissingRecordProps {
  noun: string;
  query: UseQueryResult;
  onClose: () => void;
}

function MissingRecord({ noun, query, onClose }: MissingRecordProps): ReactElement {
  if (query.isPending) return <ListSkeleton label={`Loading the ${noun}`} rowCount={3} />;
  if (isNotFoundError(query.error)) return <NotFoundState title={`${upperFirst(noun)} not found`} onBack={onClose} />;
  return <ErrorState title={`Can't load the ${noun}`} error={query.error} onRetry={query.refetch} />;
}
