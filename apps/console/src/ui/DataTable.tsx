import { Skeleton, Text } from '@mantine/core';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { NavLink, type To } from 'react-router';
import classes from './DataTable.module.css';

const SKELETON_ROW_COUNT = 8;

export interface TableColumn {
  header: ReactNode;
  /** Sets the column's width. A class that hides the column belongs on its cells too. */
  className?: string;
}

interface TableProps {
  label: string;
  columns: TableColumn[];
}

export function DataTable({ label, columns, children }: PropsWithChildren<TableProps>): ReactElement {
  return (
    <table aria-label={label} className={classes.table}>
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
