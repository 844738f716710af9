import { deactivateOfficial, hasPermission, type Official, type Permission } from '@civic/contract';
import { ArrowsLeftRightIcon, ClockCounterClockwiseIcon, SignOutIcon } from '@phosphor-icons/react';
import { type ReactElement, useState } from 'react';
import { LAST_ADMINISTRATOR_MESSAGE } from '../../../ui/errorMessages';
import { FormDialog } from '../../../ui/FormDialog';
import { Notice } from '../../../ui/Notice';
import { showConfirmation } from '../../../ui/showConfirmation';
import { useOfficial } from '../../session/officialContext';
import { IconList, type IconListItem } from '../IconList';
import { formatPermissions, formatWorkload } from '../labels';
import { useOfficialMutation, useOfficialsQuery } from '../queries';
import { SuccessorField } from './SuccessorField';

export function DeactivateDialog({ official, onClose }: { official: Official; onClose: () => void }): ReactElement {
  const { uid, name } = official;
  const isCurrentOfficial = useOfficial().uid === uid;
  // Mounting this query reloads the list, so the counts are current.
  const { data: officials = [] } = useOfficialsQuery();
  const workload = formatWorkload(officials.find((candidate) => candidate.uid === uid) ?? official);
  const otherOfficials = officials.filter((candidate) => candidate.uid !== uid && candidate.state !== 'deactivated');
  const uniquePermissions = findUniquePermissions(official, otherOfficials);
  const isLastAdministrator = uniquePermissions.includes('manageStaff');

  const [successorUid, setSuccessorUid] = useState<string | null>(null);
  const mutation = useOfficialMutation({
    sendChange: (connection) => deactivateOfficial(connection, uid, { successorUid }),
    onSuccess() {
      showConfirmation(`${name} is deactivated.`);
      onClose();
    },
  });

  return (
    <FormDialog
      title={isCurrentOfficial ? 'Deactivate your own account?' : `Deactivate ${name}?`}
      subtitle={official.email}
      submitLabel="Deactivate"
      canSubmit={!isLastAdministrator}
      mutation={mutation}
      onSubmit={mutation.mutate}
      onClose={onClose}
    >
      <IconList items={listEffects(workload)} />
      {workload !== '' && (
        <SuccessorField
          official={official}
          otherOfficials={otherOfficials}
          value={successorUid}
          onChange={setSuccessorUid}
        />
      )}
      {isLastAdministrator && (
        <Notice tone="warning" title="The last administrator must stay">
          {LAST_ADMINISTRATOR_MESSAGE}
        </Notice>
      )}
      {!isLastAdministrator && uniquePermissions.length > 0 && (
        <Notice tone="warning" title={`No other active official has ${formatPermissions(uniquePermissions)}`}>
          Nobody will do that work until you give someone the permission.
        </Notice>
      )}
    </FormDialog>
  );
}

/** Returns the permissions of `official` that none of the `otherOfficials` who can sign in has. */
function findUniquePermissions(official: Official, otherOfficials: Official[]): Permission[] {
  return official.permissions.filter(
    (permission) =>
      !otherOfficials.some((candidate) => candidate.state === 'active' && hasPermission(candidate, permission)),
  );
}

function listEffects(workload: string): IconListItem[] {
  const handover =
    workload === ''
      ? { label: 'No work to hand over', description: 'The account has no open tasks and no bins.' }
      : {
          label: `${workload} to hand over`,
          description: 'A resolved complaint that is reopened later goes to the unassigned queue.',
        };
  return [
    {
      icon: SignOutIcon,
      label: 'Signed out at once',
      description: 'On every phone and computer, with no way to sign in again.',
    },
    {
      icon: ClockCounterClockwiseIcon,
      label: 'The history stays',
      description: 'Past complaints and the audit log keep the name. The account can be reactivated.',
    },
    { icon: ArrowsLeftRightIcon, ...handover },
  ];
}
