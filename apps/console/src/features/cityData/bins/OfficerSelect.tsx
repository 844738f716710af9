import type { BinOfficer } from '@civic/contract';
import type { ComboboxItem, SelectProps } from '@mantine/core';
import type { ReactElement } from 'react';
import { SearchSelect } from '../../../ui/FilterSelect';
import { useBinOfficersQuery } from './queries';

const NO_OFFICER_LABEL = 'None: a supervisor assigns complaints';

interface OfficerSelectProps extends SelectProps {
  /** The officers of this ward are listed first. */
  wardNo: number | undefined;
  onChange: (officerUid: string | null) => void;
}

function createOption({ uid, name, designation }: BinOfficer): ComboboxItem {
  return { value: uid, label: designation ? `${name}, ${designation}` : name };
}

export function OfficerSelect({ wardNo, onChange, ...selectProps }: OfficerSelectProps): ReactElement {
  const { data: officers = [], isPending, isLoadingError, refetch } = useBinOfficersQuery();
  const wardOfficers = officers.filter(({ wardNos }) => wardNo && wardNos.includes(wardNo));
  const otherOfficers = officers.filter((officer) => !wardOfficers.includes(officer));

  return (
    <SearchSelect
      {...selectProps}
      label="Responsible officer"
      // Until the options have loaded, a chosen officer's name is missing too.
      placeholder={selectProps.value ? undefined : NO_OFFICER_LABEL}
      flex={1}
      loading={isPending}
      error={isLoadingError ? "Can't load the officers. Open the list to retry." : selectProps.error}
      data={[
        { value: '', label: NO_OFFICER_LABEL },
        { group: `Ward ${wardNo}`, items: wardOfficers.map(createOption) },
        { group: wardOfficers.length > 0 ? 'Other wards' : 'All officers', items: otherOfficers.map(createOption) },
      ]}
      onChange={(officerUid) => onChange(officerUid || null)}
      onDropdownOpen={() => isLoadingError && refetch()}
    />
  );
}
