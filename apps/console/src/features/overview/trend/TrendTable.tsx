import type { ReactElement } from 'react';
import { DataTable } from '../../../ui/DataTable';
import { formatCount } from '../../../ui/formatQuantity';
import classes from './Trend.module.css';
import type { TrendViewProps } from './trendRows';

export function TrendTable({ bucketLabel, rows }: TrendViewProps): ReactElement {
  const columns = [{ header: bucketLabel }, { header: 'Complaints received' }, { header: 'Complaints resolved' }];
  return (
    // The table has no control, so the keyboard needs this stop to scroll it.
    <div tabIndex={0} className={classes.table}>
      <DataTable label="Received and resolved" columns={columns}>
        {rows.toReversed().map(({ label, receivedCount, resolvedCount }) => (
          <tr key={label}>
            <td>{label}</td>
            <td>{formatCount(receivedCount)}</td>
            <td>{formatCount(resolvedCount)}</td>
          </tr>
        ))}
      </DataTable>
    </div>
  );
}
