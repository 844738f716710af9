import { useState } from 'react';

export interface RowSelection<Row = unknown> {
  /** The selected rows, in the list's order. */
  rows: Row[];
  selectableIds: string[];
  selectedIds: string[];
  maxCount: number;
  /** With `isRange`, the rows back to the previously toggled one change too. */
  toggleRow: (id: string, isRange: boolean) => void;
  selectAll: () => void;
  deselectAll: () => void;
}

/** A row that leaves `selectableRows` leaves the selection, so no filter or refresh hides a part of it. */
export function useRowSelection<Row extends { id: string }>(
  selectableRows: Row[],
  maxCount: number,
): RowSelection<Row> {
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [anchorId, setAnchorId] = useState('');
  const selectableIds = selectableRows.map(({ id }) => id);
  const selectedIds = selectableIds.filter((id) => checkedIds.includes(id));

  function addRows(ids: string[]): void {
    setCheckedIds([...new Set([...selectedIds, ...ids])].slice(0, maxCount));
  }

  function toggleRow(id: string, isRange: boolean): void {
    const index = selectableIds.indexOf(id);
    const anchorIndex = isRange && selectableIds.includes(anchorId) ? selectableIds.indexOf(anchorId) : index;
    const rangeIds = selectableIds.slice(Math.min(index, anchorIndex), Math.max(index, anchorIndex) + 1);
    if (selectedIds.includes(id)) setCheckedIds(selectedIds.filter((selectedId) => !rangeIds.includes(selectedId)));
    else addRows(rangeIds);
    setAnchorId(id);
  }

  return {
    rows: selectableRows.filter(({ id }) => checkedIds.includes(id)),
    selectableIds,
    selectedIds,
    maxCount,
    toggleRow,
    selectAll: () => addRows(selectableIds),
    deselectAll: () => setCheckedIds([]),
  };
}
