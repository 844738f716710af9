import type { Official } from '@civic/contract';
import type { ReactElement } from 'react';
import { SearchSelect } from '../../../ui/FilterSelect';
import { formatQuantity } from '../../../ui/formatQuantity';

interface SuccessorFieldProps {
  official: Official;
  otherOfficials: Official[];
  /** Null selects the unassigned queue. */
  value: string | null;
  onChange: (successorUid: string | null) => void;
}

export function SuccessorField({ official, otherOfficials, value, onChange }: SuccessorFieldProps): ReactElement {
  const departmentOfficials = otherOfficials.filter(
    ({ department }) => department !== null && department === official.department,
  );
  const remainingOfficials = otherOfficials.filter((candidate) => !departmentOfficials.includes(candidate));

  return (
    <SearchSelect
      label="Hand over to"
      data={[
        { value: '', label: 'The unassigned queue, for supervisors to assign' },
        { group: 'Same department', items: departmentOfficials.map(createOption) },
        { group: 'Other officials', items: remainingOfficials.map(createOption) },
      ]}
      value={value ?? ''}
      onChange={(uid) => onChange(uid || null)}
    />
  );
}

function createOption({ uid, name, designation, state, openTaskCount }: Official): { value: string; label: string } {
  const workloadLabel = state === 'invited' ? 'invited' : formatQuantity(openTaskCount, 'open task');
  return { value: uid, label: [name, designation, workloadLabel].filter(Boolean).join(' · ') };
}
