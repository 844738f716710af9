import type { ReactElement } from 'react';
import { FilterSelect } from '../../../ui/FilterSelect';
import { useOfficerDirectory } from '../queries';

interface OfficerFilterProps {
  value: string | undefined;
  onChange: (officerUid: string | undefined) => void;
}

export function OfficerFilter(props: OfficerFilterProps): ReactElement {
  const options = useOfficerDirectory().map(({ uid, name, active }) => ({
    value: uid,
    label: active ? name : `${name} (deactivated)`,
  }));
  return (
    <FilterSelect {...props} label="Officer" resetLabel="All officers" fallbackLabel="One officer" options={options} />
  );
}
