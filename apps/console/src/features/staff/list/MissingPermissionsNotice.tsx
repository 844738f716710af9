import { hasPermission, type Official, type Permission } from '@civic/contract';
import type { ReactElement } from 'react';
import { Notice } from '../../../ui/Notice';
import { formatPermissions } from '../labels';

const CONSEQUENCES: [Permission, string][] = [
  ['handleSos', 'Nobody hears an SOS.'],
  ['assignComplaints', 'New complaints wait without an officer.'],
  ['readHealth', 'Health updates stay unread.'],
  ['editCityData', 'Bins, places and contacts cannot be added.'],
];

/** Lists the permissions that no active member of `officials` has. */
export function MissingPermissionsNotice({ officials }: { officials: Official[] }): ReactElement | null {
  const activeOfficials = officials.filter(({ state }) => state === 'active');
  const consequences = CONSEQUENCES.filter(
    ([permission]) => !activeOfficials.some((official) => hasPermission(official, permission)),
  );
  if (consequences.length === 0) return null;

  return (
    <Notice tone="warning" title="Some work has no official. Add one, or edit someone’s permissions.">
      {consequences.map(([permission, consequence]) => (
        <div key={permission}>
          No active official has {formatPermissions([permission])}. {consequence}
        </div>
      ))}
    </Notice>
  );
}
