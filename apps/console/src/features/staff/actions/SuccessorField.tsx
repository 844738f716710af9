import type { Official } from '@civic/contract';
import type { ReactElement } from 'react';
import { SearchSelect } from '../../../ui/FilterSelect';
import { formatQuantity } from '../../../ui/formatQuantity';

interface SuccessorFieldProps {
  official: Official;
  colleagues: Official[];
  /** Null selects the unassigned queue. */
  value: string | null;
  onChange: (successorUid: string | null) => void;
}

export function SuccessorField({ official, colleagues, value, onChange }: SuccessorFieldProps): ReactElement {
  const peers = colleagues.filter(({ department }) => department !== null && department === official.department);
  const others = colleagues.filter((colleague) => !peers.includes(colleague));

  return (
    <SearchSelect
      label="Hand over to"
      data={[
        { value: '', label: 'The unassigned queue, for supervisors to assign' },
        { group: 'Same department', items: peers.map(createOption) },
        { group: 'Other officials', items: others.map(createOption) },
      ]}
      value={value ?? ''}
      onChange={(uid) => onChange(uid || null)}
    />
  );
}

function createOption({ uid, name, designation, state, openTaskCount }: Official): { value: string; label: string } {
  const load = state === 'invited' ? 'invited' : formatQuantity(openTaskCount, 'open task');
  return { value: uid, label: [name, designation, load].filter(Boolean).join(' · ') };
}
