import type { BinOfficer } from '@civic/contract';
import { type ComboboxItem, Select, type SelectProps } from '@mantine/core';
import type { ReactElement } from 'react';
import { DROPDOWN_PROPS } from '../form/dropdownProps';
import { useBinOfficersQuery } from './queries';

function createOption({ uid, name, designation }: BinOfficer): ComboboxItem {
  return { value: uid, label: designation ? `${name}, ${designation}` : name };
}

/** Lists the officers of `wardNo` first. */
export function OfficerSelect({ wardNo, ...selectProps }: SelectProps & { wardNo: number | undefined }): ReactElement {
  const { data: officers = [], isPending, isLoadingError, refetch } = useBinOfficersQuery();
  const wardOfficers = officers.filter(({ wardNos }) => wardNo && wardNos.includes(wardNo));
  const otherOfficers = officers.filter((officer) => !wardOfficers.includes(officer));

  return (
    <Select
      {...selectProps}
      {...DROPDOWN_PROPS}
      label="Responsible officer"
      placeholder="None: a supervisor assigns each complaint"
      flex={1}
      searchable
      selectFirstOptionOnChange
      clearable
      loading={isPending}
      nothingFoundMessage={isLoadingError ? "Can't load the officers. Open the list again to retry." : 'No match'}
      data={[
        { group: `Ward ${wardNo}`, items: wardOfficers.map(createOption) },
        { group: wardOfficers.length > 0 ? 'Other wards' : 'All officers', items: otherOfficers.map(createOption) },
      ]}
      onDropdownOpen={() => isLoadingError && refetch()}
      onFocus={(event) => event.currentTarget.select()}
    />
  );
}
