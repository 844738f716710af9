import type { BinRecord } from '@civic/contract';
import { Checkbox } from '@mantine/core';
import { useState } from 'react';
import { getColor } from '../../../ui/cssVariables';
import type { SelectionColumn } from '../list/RecordRow';

const CHECKBOX_PROPS = { radius: 'sm', iconColor: getColor('onPrimary') };

interface BinSelection {
  selectedBins: BinRecord[];
  selectionColumn: SelectionColumn<BinRecord>;
}

/** Only the active bins among `listedBins` count as selected, so a filter never hides a part of the selection. */
export function useBinSelection(listedBins: BinRecord[] = []): BinSelection {
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const activeBins = listedBins.filter(({ active }) => active);
  const selectedBins = activeBins.filter(({ id }) => checkedIds.includes(id));
  const hasSelection = selectedBins.length > 0;
  const isEveryBinSelected = hasSelection && selectedBins.length === activeBins.length;

  function toggleBin({ id }: BinRecord): void {
    setCheckedIds(checkedIds.includes(id) ? checkedIds.filter((checkedId) => checkedId !== id) : [...checkedIds, id]);
  }

  return {
    selectedBins,
    selectionColumn: {
      header: (
        <Checkbox
          {...CHECKBOX_PROPS}
          aria-label="Select all listed bins"
          checked={isEveryBinSelected}
          indeterminate={hasSelection && !isEveryBinSelected}
          onChange={() => setCheckedIds(isEveryBinSelected ? [] : activeBins.map(({ id }) => id))}
        />
      ),
      renderCell: (bin) => (
        <Checkbox
          {...CHECKBOX_PROPS}
          aria-label={`Select bin ${bin.id}`}
          disabled={!bin.active}
          checked={selectedBins.some(({ id }) => id === bin.id)}
          onChange={() => toggleBin(bin)}
        />
      ),
    },
  };
}
