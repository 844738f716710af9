import { type CityRecord, hasErrorCode } from '@civic/contract';
import { Button, Group, Text, Title } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import { MagnifyingGlassIcon } from '@phosphor-icons/react';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '../../../ui/EmptyState';
import { ErrorState } from '../../../ui/ErrorState';
import { ListSkeleton } from '../../../ui/ListSkeleton';
import { SidePanel } from '../../../ui/SidePanel';
import { useRecordQuery } from '../queries';
import { listDetailProperties, type RecordType } from '../recordType';
import { ActivationBadge } from './ActivationBadge';
import { ActivationButton } from './ActivationButton';
import classes from './RecordPanel.module.css';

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

  const header = (
    <>
      <Text size="sm" c="dimmed">
        {typeName}
      </Text>
      <Group gap="sm">
        <Title order={2} className={classes.title}>
          {recordType.title.format(record)}
        </Title>
        {record.active !== undefined && <ActivationBadge active={record.active} />}
      </Group>
    </>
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
      <dl className={classes.properties}>
        {listDetailProperties(recordType).map(({ label, format }) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{format(record) || 'None'}</dd>
          </div>
        ))}
      </dl>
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
  // The server answers invalidInput if the URL's `id` has the wrong format.
  if (!hasErrorCode(query.error, 'notFound') && !hasErrorCode(query.error, 'invalidInput')) {
    return <ErrorState title={`Can't load the ${noun}`} error={query.error} onRetry={query.refetch} />;
  }
  return (
    <EmptyState icon={MagnifyingGlassIcon} title={`${upperFirst(noun)} not found`} message="The link may be wrong.">
      <Button variant="light" onClick={onClose}>
        Back to the list
      </Button>
    </EmptyState>
  );
}
