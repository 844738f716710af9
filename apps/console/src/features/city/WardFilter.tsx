import type { ReactElement } from 'react';
import { FilterSelect } from '../../ui/FilterSelect';
import { useWardOptions } from './queries';

interface WardFilterProps {
  value: number | undefined;
  onChange: (wardNo: number | undefined) => void;
}

export function WardFilter(props: WardFilterProps): ReactElement {
  return (
    <FilterSelect
      {...props}
      label="Ward"
      resetLabel="All wards"
      fallbackLabel={`Ward ${props.value}`}
      options={useWardOptions()}
    />
  );
}
