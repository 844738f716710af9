import { isOpenStatus, MAX_BULK_ASSIGNMENT_COUNT, type StaffComplaintSummary } from '@civic/contract';
import { Button, Checkbox, type CheckboxProps, Text } from '@mantine/core';
import type { ChangeEvent, ReactElement, SyntheticEvent } from 'react';
import { getColor } from '../../../ui/cssVariables';
import { formatComplaintCount, getIdLabel } from '../labels';
import classes from './SelectionControls.module.css';
import type { Selection } from './useSelection';

/** The checkboxes belong to the bar's form, so Enter on any of them presses its Assign button. */
const FORM_ID = 'complaint-selection';

export function SelectAllCheckbox({ selection }: { selection: Selection }): ReactElement {
  const hasSelection = selection.complaints.length > 0;
  return (
    <CellCheckbox
      aria-label="Select all"
      checked={hasSelection && selection.isComplete}
      indeterminate={hasSelection && !selection.isComplete}
      disabled={!hasSelection && selection.isComplete}
      onChange={selection.isComplete ? selection.deselectAll : selection.selectAll}
    />
  );
}

interface RowCheckboxProps {
  selection: Selection;
  complaint: StaffComplaintSummary;
}

export function RowCheckbox({ selection, complaint }: RowCheckboxProps): ReactElement | null {
  function toggleRow({ nativeEvent }: ChangeEvent): void {
    selection.toggleRow(complaint.id, nativeEvent instanceof MouseEvent && nativeEvent.shiftKey);
  }
  if (!isOpenStatus(complaint.status)) return null;
  return (
    <CellCheckbox
      aria-label={`Select ${getIdLabel(complaint)}`}
      checked={selection.complaints.includes(complaint)}
      onChange={toggleRow}
    />
  );
}

/** The label makes the whole cell the target, so that a near miss does not open the row. */
function CellCheckbox(props: CheckboxProps): ReactElement {
  return (
    <label className={classes.target}>
      <Checkbox form={FORM_ID} size="xs" radius={5} iconColor={getColor('onPrimary')} {...props} />
    </label>
  );
}

export function SelectionBar({
  selection,
  onAssign,
}: {
  selection: Selection;
  onAssign: () => void;
}): ReactElement | null {
  const selectedCount = selection.complaints.length;

  function submitSelection(event: SyntheticEvent): void {
    event.preventDefault();
    onAssign();
  }

  if (selectedCount === 0) return null;
  return (
    <form id={FORM_ID} aria-label="Selection" className={classes.bar} onSubmit={submitSelection}>
      <Text role="status" fw={600} flex={1}>
        {selectedCount} selected{selectedCount === MAX_BULK_ASSIGNMENT_COUNT && ', the most at one time'}
      </Text>
      <Button variant="subtle" px="md" onClick={selection.deselectAll}>
        Clear
      </Button>
      <Button type="submit">Assign {formatComplaintCount(selectedCount)}</Button>
    </form>
  );
}
