import type { ReactElement } from 'react';
import { FilterSelect } from '../../ui/FilterSelect';
import { useAreas, useWards } from './queries';

interface WardFilterProps {
  value: number | undefined;
  onChange: (wardNo: number | undefined) => void;
}

export function WardFilter({ value, onChange }: WardFilterProps): ReactElement {
  const wardNos = new Set([...useAreas(), ...useWards()].map(({ wardNo }) => wardNo));
  // An active filter must be visible even if no area lies in its ward.
  if (value) wardNos.add(value);
  const options = [...wardNos].sort((a, b) => a - b).map((wardNo) => ({ value: wardNo, label: `Ward ${wardNo}` }));

  return <FilterSelect label="Ward" resetLabel="All wards" options={options} value={value} onChange={onChange} />;
}
