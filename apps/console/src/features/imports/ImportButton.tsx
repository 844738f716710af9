import type { ImportDataset } from '@civic/contract';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { UploadSimpleIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { ImportDialog } from './ImportDialog';

interface ImportButtonProps {
  dataset: ImportDataset;
  /** Called when an import may have changed the dataset, so that the page loads it again. */
  onImported: () => unknown;
}

export function ImportButton({ dataset, onImported }: ImportButtonProps): ReactElement {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant="light" flex="none" leftSection={<UploadSimpleIcon weight="bold" />} onClick={open}>
        Import
      </Button>
      {isOpen && <ImportDialog dataset={dataset} onImported={onImported} onClose={close} />}
    </>
  );
}
