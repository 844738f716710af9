import { type CityRecord, setCityRecordActive } from '@civic/contract';
import { Button } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { useRefreshCityData } from '../queries';
import type { RecordType } from '../recordType';

interface ActivationButtonProps<Row extends CityRecord, Input> {
  recordType: RecordType<Row, Input>;
  record: Row;
}

export function ActivationButton<Row extends CityRecord, Input>({
  recordType: { resource, noun, title, purpose, deactivationEffect },
  record,
}: ActivationButtonProps<Row, Input>): ReactElement {
  const refreshCityData = useRefreshCityData();
  const availableAction = record.active ? 'Deactivate' : 'Reactivate';
  // A refresh while the dialog is open must not reverse what it asks.
  const [action, setAction] = useState<typeof availableAction | null>(null);
  const active = action === 'Reactivate';

  return (
    <>
      <Button variant="light" flex={1} onClick={() => setAction(availableAction)}>
        {availableAction}
      </Button>
      {action && (
        <ConfirmDialog
          title={`${action} this ${noun}?`}
          subtitle={title.format(record)}
          submitLabel={action}
          confirmation={`${title.format(record)} is now ${active ? 'active' : 'inactive'}.`}
          sendChange={(connection) => setCityRecordActive(connection, resource, { id: record.id, active })}
          refreshData={refreshCityData}
          onClose={() => setAction(null)}
        >
          {active ? purpose : `${deactivationEffect} You can reactivate it at any time.`}
        </ConfirmDialog>
      )}
    </>
  );
}
