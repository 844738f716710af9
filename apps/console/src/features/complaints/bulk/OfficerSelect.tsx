import type { OfficerWorkload } from '@civic/contract';
import { type ComboboxItem, type SelectProps, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { SearchSelect } from '../../../ui/FilterSelect';

const NO_OFFICER = 'none';

interface OfficerSelectProps extends Omit<SelectProps, 'value' | 'onChange'> {
  /** The label of the option that chooses no officer. */
  emptyLabel: string;
  officers: OfficerWorkload[];
  value: string | undefined;
  onChange: (officerUid: string | undefined) => void;
}

export function OfficerSelect({
  emptyLabel,
  officers,
  value,
  onChange,
  ...selectProps
}: OfficerSelectProps): ReactElement {
  const officersByUid = new Map(officers.map((officer) => [officer.uid, officer]));
  const options = officers.map(({ uid, name, openComplaintCount }) => ({
    value: uid,
    label: `${name} · ${openComplaintCount} open`,
  }));

  function renderOption({ option }: { option: ComboboxItem }): ReactElement {
    const officer = officersByUid.get(option.value);
    return (
      <div>
        <Text fw={600}>{option.label}</Text>
        {officer && (
          <Text size="sm">
            {[officer.designation, officer.department, officer.isInvited && 'Invited'].filter(Boolean).join(' · ')}
          </Text>
        )}
      </div>
    );
  }

  return (
    <SearchSelect
      {...selectProps}
      data={[{ value: NO_OFFICER, label: emptyLabel }, ...options]}
      renderOption={renderOption}
      value={value ?? NO_OFFICER}
      onChange={(officerUid) => onChange(officersByUid.get(officerUid ?? NO_OFFICER)?.uid)}
    />
  );
}
