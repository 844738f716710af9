import { reactivateOfficial } from '@civic/contract';
import { Button } from '@mantine/core';
import { ClockCounterClockwiseIcon, PlusIcon } from '@phosphor-icons/react';
import { type ReactElement, useState } from 'react';
import { Link, useLocation, useNavigate, useParams } from 'react-router';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Page, ResultsCard } from '../../ui/Page';
import { SearchField } from '../../ui/SearchField';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { DeactivateDialog } from './actions/DeactivateDialog';
import { OfficialDialog } from './actions/OfficialDialog';
import { OfficialPanel, type StaffDialog } from './detail/OfficialPanel';
import { formatPermissions } from './labels';
import { MissingPermissionsNotice } from './list/MissingPermissionsNotice';
import { StaffFilterBar } from './list/StaffFilterBar';
import { useStaffFilters } from './list/staffFilters';
import { StaffResults } from './list/StaffResults';
import { useOfficialsQuery } from './queries';

export function StaffPage(): ReactElement {
  const { uid } = useParams();
  const { search } = useLocation();
  const navigate = useNavigate();
  const { filters, changeFilters } = useStaffFilters();
  const query = useOfficialsQuery();
  // The page owns the dialogs, so their input survives a refresh that changes the panel.
  const [dialog, setDialog] = useState<StaffDialog | null>(null);

  function closeDialog(): void {
    setDialog(null);
  }

  const actions = (
    <>
      <SearchField label="Search staff" value={filters.search} onChange={(search) => changeFilters({ search })} />
      {!uid && (
        <Button
          component={Link}
          to="/staff/audit-log"
          variant="light"
          flex="none"
          leftSection={<ClockCounterClockwiseIcon size={18} weight="bold" />}
        >
          Audit log
        </Button>
      )}
      <Button
        flex="none"
        leftSection={<PlusIcon size={18} weight="bold" />}
        onClick={() => setDialog({ type: 'form' })}
      >
        Add official
      </Button>
    </>
  );
  const panel = uid && (
    <OfficialPanel
      key={uid}
      uid={uid}
      onOpenDialog={setDialog}
      onClose={() => navigate({ pathname: '/staff', search })}
    />
  );

  return (
    <Page title="Staff" actions={actions} panel={panel}>
      <StaffFilterBar officials={query.data} />
      {query.isRefetchError && <StaleDataNotice query={query} />}
      {query.data && <MissingPermissionsNotice officials={query.data} />}
      <ResultsCard key={search}>
        <StaffResults query={query} />
      </ResultsCard>
      {dialog?.type === 'form' && <OfficialDialog official={dialog.official} onClose={closeDialog} />}
      {dialog?.type === 'deactivation' && <DeactivateDialog official={dialog.official} onClose={closeDialog} />}
      {dialog?.type === 'reactivation' && (
        <ConfirmDialog
          title={`Reactivate ${dialog.official.name}?`}
          subtitle={dialog.official.email}
          submitLabel="Reactivate"
          confirmation={`${dialog.official.name} is reactivated.`}
          sendChange={(connection) => reactivateOfficial(connection, dialog.official.uid)}
          refreshData={query.refetch}
          onClose={closeDialog}
        >
          They can sign in with their old password, or get a new invitation if they never set one. They will have{' '}
          {formatPermissions(dialog.official.permissions)}. Tasks and bins that were handed over do not return.
        </ConfirmDialog>
      )}
    </Page>
  );
}
