import { Skeleton } from '@mantine/core';
import type { PropsWithChildren, ReactElement } from 'react';
import classes from './QueueTable.module.css';

const SKELETON_ROW_COUNT = 8;
const COLUMNS = [
  { label: 'Complaint' },
  { label: 'Location', className: classes.location },
  { label: 'Status', className: classes.status },
  { label: 'Officer', className: classes.officer },
  { label: 'Due', className: classes.due },
];

export function QueueTable({ children }: PropsWithChildren): ReactElement {
  return (
    <table aria-label="Complaints" className={classes.table}>
      <thead>
        <tr>
          {COLUMNS.map(({ label, className }) => (
            <th key={label} scope="col" className={className}>
              {label}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>{children}</tbody>
    </table>
  );
}

export function QueueSkeleton(): ReactElement {
  return (
    <div role="status" aria-label="Loading complaints">
      <QueueTable>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
          <tr key={rowIndex}>
            {COLUMNS.map(({ label, className }, columnIndex) => (
              <td key={label} className={className}>
                <Skeleton height={14} width="75%" />
                {columnIndex === 0 && <Skeleton height={10} width="45%" mt="sm" />}
              </td>
            ))}
          </tr>
        ))}
      </QueueTable>
    </div>
  );
}
