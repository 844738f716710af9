import type { Official } from '@civic/contract';
import { Select } from '@mantine/core';
import type { ReactElement } from 'react';
import { formatQuantity } from '../../imports/labels';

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
    <Select
      label="Hand over to"
      size="md"
      searchable
      allowDeselect={false}
      nothingFoundMessage="No match"
      checkIconPosition="right"
      comboboxProps={{ shadow: 'md' }}
      data={[
        { value: '', label: 'The unassigned queue, for supervisors to assign' },
        { group: 'Same department', items: peers.map(createOption) },
        { group: 'Other officials', items: others.map(createOption) },
      ]}
      value={value ?? ''}
      onChange={(uid) => onChange(uid || null)}
      onFocus={(event) => event.currentTarget.select()}
    />
  );
}

function createOption({ uid, name, designation, state, openTaskCount }: Official): { value: string; label: string } {
  const load = state === 'invited' ? 'invited' : formatQuantity(openTaskCount, 'open task');
  return { value: uid, label: [name, designation, load].filter(Boolean).join(' · ') };
}
