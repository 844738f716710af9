import { removeWardBoundaries } from '@civic/contract';
import { Button } from '@mantine/core';
import { UploadSimpleIcon } from '@phosphor-icons/react';
import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { useWardBoundariesQuery } from '../city/queries';
import { SettingsPage } from '../settings/SettingsPage';
import { CurrentBoundaries } from './CurrentBoundaries';
import { UploadBoundariesDialog } from './UploadBoundariesDialog';
import classes from './WardBoundaries.module.css';

export function WardBoundariesPage(): ReactElement {
  const query = useWardBoundariesQuery();
  const [openDialog, setOpenDialog] = useState<'upload' | 'remove'>();
  const wardCount = query.data?.wards.length ?? 0;
  const closeDialog = (): void => setOpenDialog(undefined);

  const uploadButton = (
    <Button flex="none" leftSection={<UploadSimpleIcon weight="bold" />} onClick={() => setOpenDialog('upload')}>
      Upload boundaries
    </Button>
  );
  const actions = wardCount > 0 && (
    <>
      <Button variant="light" onClick={() => setOpenDialog('remove')}>
        Remove
      </Button>
      {uploadButton}
    </>
  );

  return (
    <SettingsPage actions={actions}>
      {query.isRefetchError && <StaleDataNotice query={query} />}
      <div className={classes.card}>
        <CurrentBoundaries query={query} emptyAction={uploadButton} />
      </div>
      {openDialog === 'upload' && (
        <UploadBoundariesDialog currentWardCount={wardCount} onUploaded={query.refetch} onClose={closeDialog} />
      )}
      {openDialog === 'remove' && (
        <ConfirmDialog
          title="Remove ward boundaries?"
          subtitle="To bring them back, you will need the file."
          submitLabel="Remove boundaries"
          confirmation="Ward boundaries removed."
          sendChange={removeWardBoundaries}
          refreshData={query.refetch}
          onClose={closeDialog}
        >
          New complaints will get the ward of the nearest area. Existing complaints keep their ward.
        </ConfirmDialog>
      )}
    </SettingsPage>
  );
}
