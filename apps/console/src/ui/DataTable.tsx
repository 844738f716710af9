import { Skeleton, Text } from '@mantine/core';
import type { KeyboardEvent, PropsWithChildren, ReactElement, ReactNode } from 'react';
import { NavLink, type To } from 'react-router';
import classes from './DataTable.module.css';

const SKELETON_ROW_COUNT = 8;
const ROW_CONTROL_SELECTOR = 'a, input[type="checkbox"]';
const ROW_OFFSETS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

export interface TableColumn {
  header: ReactNode;
  /** Sets the column's width. A class that hides the column belongs on its cells too. */
  className?: string;
}

export interface TableProps {
  label: string;
  columns: TableColumn[];
}

export function DataTable({ label, columns, children }: PropsWithChildren<TableProps>): ReactElement {
  return (
    <table aria-label={label} className={classes.table} onKeyDown={moveFocusBetweenRows}>
      <thead>
        <tr>
          {columns.map(({ header, className }, columnIndex) => (
            <th key={columnIndex} scope="col" className={className}>
              {header}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>{children}</tbody>
    </table>
  );
}

/** Up and Down move from a link or a checkbox to the nearest one in the same column. */
function moveFocusBetweenRows(event: KeyboardEvent<HTMLTableElement>): void {
  const { key, target, currentTarget: table } = event;
  const offset = ROW_OFFSETS[key];
  if (!offset || !(target instanceof HTMLElement) || !target.matches(ROW_CONTROL_SELECTOR)) return;
  const columnIndex = target.closest<HTMLTableCellElement>('td, th')?.cellIndex ?? 0;
  const controls = [...table.rows].flatMap((row) => [
    ...(row.cells[columnIndex]?.querySelectorAll<HTMLElement>(ROW_CONTROL_SELECTOR) ?? []),
  ]);
  event.preventDefault();
  controls[controls.indexOf(target) + offset]?.focus();
}

export function TableSkeleton({ label, columns }: TableProps): ReactElement {
  return (
    <div role="status" aria-label={`Loading ${label.toLowerCase()}`}>
      <DataTable label={label} columns={columns}>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
          <tr key={rowIndex}>
            {columns.map(({ className }, columnIndex) => (
              <td key={columnIndex} className={className}>
                <Skeleton height={14} width="75%" />
              </td>
            ))}
          </tr>
        ))}
      </DataTable>
    </div>
  );
}

/** A link whose target covers its whole row. */
export function RowLink({ to, title, subtitle }: { to: To; title: ReactNode; subtitle?: ReactNode }): ReactElement {
  return (
    <NavLink to={to} className={classes.link}>
      <Text fw={600} inherit>
        {title}
      </Text>
      {subtitle && (
        <Text size="sm" c="dimmed">
          {subtitle}
        </Text>
      )}
    </NavLink>
  );
}
