import { Button } from '@mantine/core';
import { UploadSimpleIcon } from '@phosphor-icons/react';
import { type ReactElement, useState } from 'react';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { useWardBoundariesQuery } from '../city/queries';
import { SettingsPage } from '../settings/SettingsPage';
import { CurrentBoundaries } from './CurrentBoundaries';
import { RemoveBoundariesDialog } from './RemoveBoundariesDialog';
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
      {openDialog === 'upload' && <UploadBoundariesDialog currentWardCount={wardCount} onClose={closeDialog} />}
      {openDialog === 'remove' && <RemoveBoundariesDialog onClose={closeDialog} />}
    </SettingsPage>
  );
}
