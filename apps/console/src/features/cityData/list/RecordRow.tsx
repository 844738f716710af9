import type { CityRecord } from '@civic/contract';
import type { ReactElement } from 'react';
import { useLocation } from 'react-router';
import { RowLink, type TableColumn } from '../../../ui/DataTable';
import { detectLanguage } from '../../../ui/detectLanguage';
import { createSelectionColumn, SelectionCell } from '../../../ui/SelectionControls';
import type { RowSelection } from '../../../ui/useRowSelection';
import type { RecordType } from '../recordType';
import { ActivationBadge } from './ActivationBadge';
import { PropertyText } from './PropertyText';
import classes from './RecordRow.module.css';

interface RecordRowProps<Row extends CityRecord, Input> {
  recordType: RecordType<Row, Input>;
  record: Row;
  selection: RowSelection | undefined;
}

export function getRecordPath(pagePath: string, { id }: CityRecord): string {
  return `${pagePath}/${encodeURIComponent(id)}`;
}

export function buildColumns<Row extends CityRecord, Input>(
  { title, properties, deactivationEffect }: RecordType<Row, Input>,
  selection: RowSelection | undefined,
): TableColumn[] {
  return [
    ...(selection ? [createSelectionColumn(selection)] : []),
    { header: title.label },
    ...properties.flatMap(({ label, column }) => (column ? { header: label, className: classes[column] } : [])),
    ...(deactivationEffect ? [{ header: 'Status', className: classes.status }] : []),
  ];
}

export function RecordRow<Row extends CityRecord, Input>({
  recordType: { pagePath, noun, title, subtitle, properties },
  record,
  selection,
}: RecordRowProps<Row, Input>): ReactElement {
  const { search } = useLocation();
  const subtitleText = subtitle?.format(record);

  return (
    <tr>
      {selection && <SelectionCell selection={selection} id={record.id} rowName={`${noun} ${title.format(record)}`} />}
      <td className={classes.title}>
        <RowLink
          to={{ pathname: getRecordPath(pagePath, record), search }}
          title={title.format(record)}
          subtitle={subtitleText && <span lang={detectLanguage(subtitleText)}>{subtitleText}</span>}
        />
      </td>
      {properties.map(
        ({ label, column, format }) =>
          column && (
            <td key={label} className={classes[column]}>
              <div className={classes.value}>
                <PropertyText text={format(record)} />
              </div>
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
