import { hasPermission, isOpenStatus, MAX_BULK_ASSIGNMENT_COUNT, type StaffComplaintSummary } from '@civic/contract';
import { useState } from 'react';
import { useOfficial } from '../../session/officialContext';

export interface Selection {
  /** The selected rows, in the list's order. */
  complaints: StaffComplaintSummary[];
  /** Whether no further row can be selected. */
  isComplete: boolean;
  /** With `isRange`, the rows back to the previously toggled one change too. */
  toggleRow: (id: string, isRange: boolean) => void;
  selectAll: () => void;
  deselectAll: () => void;
}

/** Returns undefined for an official who cannot assign. A row that a refresh removes leaves the selection. */
export function useSelection(rows: StaffComplaintSummary[]): Selection | undefined {
  const official = useOfficial();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [anchorId, setAnchorId] = useState('');
  if (!hasPermission(official, 'assignComplaints')) return undefined;

  const openRows = rows.filter(({ status }) => isOpenStatus(status));
  const openIds = openRows.map(({ id }) => id);
  const selectedIds = openIds.filter((id) => checkedIds.includes(id));

  function addRows(ids: string[]): void {
    setCheckedIds([...new Set([...selectedIds, ...ids])].slice(0, MAX_BULK_ASSIGNMENT_COUNT));
  }

  function toggleRow(id: string, isRange: boolean): void {
    const index = openIds.indexOf(id);
    const anchorIndex = isRange && openIds.includes(anchorId) ? openIds.indexOf(anchorId) : index;
    const rangeIds = openIds.slice(Math.min(index, anchorIndex), Math.max(index, anchorIndex) + 1);
    if (selectedIds.includes(id)) setCheckedIds(selectedIds.filter((selectedId) => !rangeIds.includes(selectedId)));
    else addRows(rangeIds);
    setAnchorId(id);
  }

  return {
    complaints: openRows.filter(({ id }) => checkedIds.includes(id)),
    isComplete: selectedIds.length === Math.min(openIds.length, MAX_BULK_ASSIGNMENT_COUNT),
    toggleRow,
    selectAll: () => addRows(openIds),
    deselectAll: () => setCheckedIds([]),
  };
}
