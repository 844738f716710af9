import type { ReactElement } from 'react';
import { FilterSelect } from '../../../ui/FilterSelect';
import { useOfficerDirectory } from '../queries';

interface OfficerFilterProps {
  value: string | undefined;
  onChange: (officerUid: string | undefined) => void;
}

export function OfficerFilter({ value, onChange }: OfficerFilterProps): ReactElement {
  const options = useOfficerDirectory().map(({ uid, name, active }) => ({
    value: uid,
    label: active ? name : `${name} (deactivated)`,
  }));
  // An active filter must be visible even if the officers have not loaded.
  if (value && !options.some((option) => option.value === value)) options.push({ value, label: 'One officer' });

  return <FilterSelect label="Officer" resetLabel="All officers" options={options} value={value} onChange={onChange} />;
}
