import type { CityRecord } from '@civic/contract';
import type { ReactElement, ReactNode } from 'react';
import { useLocation } from 'react-router';
import { RowLink, type TableColumn } from '../../../ui/DataTable';
import type { RecordType } from '../recordType';
import { ActivationBadge } from './ActivationBadge';
import classes from './RecordRow.module.css';

export interface SelectionColumn<Row> {
  header: ReactNode;
  renderCell: (record: Row) => ReactNode;
}

interface RecordRowProps<Row extends CityRecord, Input> {
  recordType: RecordType<Row, Input>;
  record: Row;
  selectionColumn: SelectionColumn<Row> | undefined;
}

export function getRecordPath(pagePath: string, { id }: CityRecord): string {
  return `${pagePath}/${encodeURIComponent(id)}`;
}

export function buildColumns<Row extends CityRecord, Input>(
  { title, properties, deactivationEffect }: RecordType<Row, Input>,
  selectionColumn: SelectionColumn<Row> | undefined,
): TableColumn[] {
  return [
    ...(selectionColumn ? [{ header: selectionColumn.header, className: classes.selection }] : []),
    { header: title.label },
    ...properties.flatMap(({ label, column }) => (column ? { header: label, className: classes[column] } : [])),
    ...(deactivationEffect ? [{ header: 'Status', className: classes.status }] : []),
  ];
}

export function RecordRow<Row extends CityRecord, Input>({
  recordType: { pagePath, title, subtitle, properties },
  record,
  selectionColumn,
}: RecordRowProps<Row, Input>): ReactElement {
  const { search } = useLocation();

  return (
    <tr>
      {selectionColumn && <td className={classes.selection}>{selectionColumn.renderCell(record)}</td>}
      <td className={classes.title}>
        <RowLink
          to={{ pathname: getRecordPath(pagePath, record), search }}
          title={title.format(record)}
          subtitle={subtitle?.format(record)}
        />
      </td>
      {properties.map(
        ({ label, column, format }) =>
          column && (
            <td key={label} className={classes[column]}>
              {format(record)}
            </td>
          ),
      )}
      {record.active !== undefined && (
        <td>
          <ActivationBadge active={record.active} />
        </td>
      )}
    </tr>
  );
}
