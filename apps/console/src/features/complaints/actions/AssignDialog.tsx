import { findSuggestedOfficer } from '@civic/contract';
import { TextInput } from '@mantine/core';
import { MagnifyingGlassIcon } from '@phosphor-icons/react';
import { type ReactElement, useState } from 'react';
import { ErrorState } from '../../../ui/ErrorState';
import { ListSkeleton } from '../../../ui/ListSkeleton';
import { matchesSearch } from '../../../ui/matchesSearch';
import { Notice } from '../../../ui/Notice';
import { useOfficersQuery } from '../queries';
import { type ActionDialogProps, ActionForm } from './ActionForm';
import { useAssignMutation } from './mutations';
import { OfficerList } from './OfficerList';
import classes from './OfficerList.module.css';

export function AssignDialog({ complaint, onClose }: ActionDialogProps): ReactElement {
  const officersQuery = useOfficersQuery(complaint.id);
  const mutation = useAssignMutation(complaint.id);
  const [search, setSearch] = useState('');
  const [chosenUid, setChosenUid] = useState<string>();
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const candidates = officersQuery.data?.filter(({ uid }) => uid !== complaint.assignedTo) ?? [];
  const suggestedUid = findSuggestedOfficer(candidates)?.uid;
  const listedOfficers = candidates.filter(({ name, designation, department }) =>
    matchesSearch([name, designation, department], search),
  );
  const selectedOfficer =
    listedOfficers.length === 1
      ? listedOfficers[0]
      : listedOfficers.find(({ uid }) => uid === (chosenUid ?? suggestedUid));

  function assignOfficer(): void {
    setHasSubmitted(true);
    if (!selectedOfficer) return;
    const request = { officerUid: selectedOfficer.uid, expectedOfficerUid: complaint.assignedTo };
    mutation.mutate(request, { onSuccess: onClose });
  }

  return (
    <ActionForm
      title={complaint.assigneeName ? `Reassign from ${complaint.assigneeName}` : 'Assign complaint'}
      submitLabel={selectedOfficer ? `Assign to ${selectedOfficer.name}` : 'Assign'}
      complaint={complaint}
      mutation={mutation}
      onSubmit={assignOfficer}
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        role="searchbox"
        aria-label="Search officers"
        placeholder="Search name, designation or department"
        leftSection={<MagnifyingGlassIcon />}
        value={search}
        onChange={(event) => setSearch(event.currentTarget.value)}
      />
      {officersQuery.isLoadingError ? (
        <ErrorState title="Can't load officers" error={officersQuery.error} onRetry={officersQuery.refetch} />
      ) : (
        <div className={classes.viewport}>
          {officersQuery.isPending && <ListSkeleton label="Loading officers" rowCount={5} />}
          {officersQuery.data && (
            <OfficerList
              officers={listedOfficers}
              suggestedUid={suggestedUid}
              selectedUid={selectedOfficer?.uid}
              onSelect={setChosenUid}
            />
          )}
        </div>
      )}
      {hasSubmitted && !selectedOfficer && <Notice tone="danger" title="Choose an officer." />}
    </ActionForm>
  );
}
