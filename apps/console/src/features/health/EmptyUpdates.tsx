import { Button } from '@mantine/core';
import { HeartbeatIcon, MagnifyingGlassIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import type { HealthFilters } from './queries';

interface EmptyUpdatesProps {
  filters: HealthFilters;
  onClearWard: () => void;
}

export function EmptyUpdates({ filters: { wardNo, search }, onClearWard }: EmptyUpdatesProps): ReactElement {
  const allWardsButton = wardNo && (
    <Button variant="light" onClick={onClearWard}>
      {search ? 'Search all wards' : 'Show all wards'}
    </Button>
  );

  if (search) {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title={wardNo ? `No resident of Ward ${wardNo} matches` : 'No resident matches'}
        message="Only residents who have sent an update are listed. A name may be in Telugu or English, so try the mobile number."
      >
        {allWardsButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={HeartbeatIcon}
      title={wardNo ? `No health updates from Ward ${wardNo}` : 'No health updates yet'}
      message="Residents in home quarantine send them from the app."
    >
      {allWardsButton}
    </EmptyState>
  );
}
