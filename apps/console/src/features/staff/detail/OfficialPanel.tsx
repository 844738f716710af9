import type { Official } from '@civic/contract';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { ErrorState } from '../../../ui/ErrorState';
import { ListSkeleton } from '../../../ui/ListSkeleton';
import { NotFoundState } from '../../../ui/NotFoundState';
import { PanelHeading, SidePanel } from '../../../ui/SidePanel';
import { useOfficialsQuery } from '../queries';
import { OfficialDetails } from './OfficialDetails';

/** The form without `official` adds one. */
export type StaffDialog =
  { type: 'form'; official?: Official } | { type: 'deactivation' | 'reactivation'; official: Official };

interface OfficialPanelProps {
  uid: string;
  onOpenDialog: (dialog: StaffDialog) => void;
  onClose: () => void;
}

export function OfficialPanel({ uid, onOpenDialog, onClose }: OfficialPanelProps): ReactElement {
  const query = useOfficialsQuery();
  const official = query.data?.find((candidate) => candidate.uid === uid);
  const isDeactivated = official?.state === 'deactivated';

  function renderBody(): ReactElement {
    if (official) return <OfficialDetails official={official} />;
    if (query.isFetching) return <ListSkeleton label="Loading the official" rowCount={4} />;
    if (query.isError)
      return <ErrorState title="Can't load the official" error={query.error} onRetry={query.refetch} />;
    return <NotFoundState title="Official not found" onBack={onClose} />;
  }

  const header = official && <PanelHeading caption={official.designation} title={official.name} />;
  const footer = official && (
    <>
      <Button
        variant="light"
        flex={1}
        onClick={() => onOpenDialog({ type: isDeactivated ? 'reactivation' : 'deactivation', official })}
      >
        {isDeactivated ? 'Reactivate' : 'Deactivate'}
      </Button>
      <Button flex={1} onClick={() => onOpenDialog({ type: 'form', official })}>
        Edit
      </Button>
    </>
  );

  return (
    <SidePanel label="Official details" header={header} footer={footer} onClose={onClose}>
      {renderBody()}
    </SidePanel>
  );
}
