import { type CheckboxProps, Button, Checkbox, Text } from '@mantine/core';
import type { ChangeEvent, ReactElement, SyntheticEvent } from 'react';
import type { TableColumn } from './DataTable';
import classes from './SelectionControls.module.css';
import type { RowSelection } from './useRowSelection';

/** The checkboxes belong to the bar's form, so Enter on any of them presses its button. */
const FORM_ID = 'row-selection';

export function createSelectionColumn(selection: RowSelection): TableColumn {
  const { selectableIds, selectedIds, maxCount } = selection;
  const hasSelection = selectedIds.length > 0;
  const isComplete = selectedIds.length === Math.min(selectableIds.length, maxCount);
  const header = (
    <CellCheckbox
      aria-label="Select all"
      checked={hasSelection && isComplete}
      indeterminate={hasSelection && !isComplete}
      disabled={selectableIds.length === 0}
      onChange={isComplete ? selection.deselectAll : selection.selectAll}
    />
  );
  return { header, className: classes.column };
}

interface SelectionCellProps {
  selection: RowSelection;
  id: string;
  rowName: string;
}

export function SelectionCell({ selection, id, rowName }: SelectionCellProps): ReactElement {
  function toggleRow({ nativeEvent }: ChangeEvent): void {
    selection.toggleRow(id, nativeEvent instanceof MouseEvent && nativeEvent.shiftKey);
  }

  return (
    <td>
      {selection.selectableIds.includes(id) && (
        <CellCheckbox
          aria-label={`Select ${rowName}`}
          checked={selection.selectedIds.includes(id)}
          onChange={toggleRow}
        />
      )}
    </td>
  );
}

/** The label makes the whole cell the target, so that a near miss does not open the row. */
function CellCheckbox(props: CheckboxProps): ReactElement {
  return (
    <label className={classes.target}>
      <Checkbox form={FORM_ID} size="xs" {...props} />
    </label>
  );
}

interface SelectionBarProps {
  selection: RowSelection;
  actionLabel: string;
  onAction: () => void;
}

export function SelectionBar({ selection, actionLabel, onAction }: SelectionBarProps): ReactElement | null {
  const selectedCount = selection.rows.length;

  function submitSelection(event: SyntheticEvent): void {
    event.preventDefault();
    onAction();
  }

  if (selectedCount === 0) return null;
  return (
    <form id={FORM_ID} aria-label="Selection" className={classes.bar} onSubmit={submitSelection}>
      <Text role="status" fw={600} flex={1}>
        {selectedCount} selected{selectedCount === selection.maxCount && ', the most at one time'}
      </Text>
      <Button variant="subtle" px="md" onClick={selection.deselectAll}>
        Clear
      </Button>
      <Button type="submit">{actionLabel}</Button>
    </form>
  );
}
