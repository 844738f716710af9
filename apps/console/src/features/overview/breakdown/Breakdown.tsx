import type { Overview } from '@civic/contract';
import { Anchor, Text } from '@mantine/core';
import { TrayIcon } from '@phosphor-icons/react';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import { getToneStyle } from '../../../ui/cssVariables';
import { DataTable } from '../../../ui/DataTable';
import { EmptyState } from '../../../ui/EmptyState';
import { Card } from '../Card';
import { type FigureName, figureNameSchema, FIGURES, formatFigure } from '../figures';
import { useOverviewFilters } from '../overviewFilters';
import classes from './Breakdown.module.css';
import { type BreakdownRow, buildRows, sortRows } from './breakdownRows';
import { SortButton } from './SortButton';

const FIGURE_COLUMNS = figureNameSchema.options.map((name) => ({
  header: <SortButton column={name} label={FIGURES[name].label} />,
  className: classes.figure,
}));

export function Breakdown({ overview }: { overview: Overview }): ReactElement {
  const { filters, changeFilters } = useOverviewFilters();
  const rows = sortRows(buildRows(overview, filters.groupBy), filters);
  const nameColumn = {
    header: <SortButton column="name" label={filters.groupBy === 'ward' ? 'Ward' : 'Officer'} />,
    className: classes.name,
  };

  return (
    <Card
      title="Wards and officers"
      subtitle="Choose a name for its complaints of this period, or a count for those open or overdue now"
      views={[
        { value: 'ward', label: 'By ward' },
        { value: 'officer', label: 'By officer' },
      ]}
      view={filters.groupBy}
      onViewChange={(groupBy) => changeFilters({ groupBy })}
    >
      {rows.length === 0 ? (
        <EmptyState
          icon={TrayIcon}
          title="No complaints to compare"
          message="Wards and officers appear here once they have complaints."
        />
      ) : (
        <DataTable label={`Figures by ${filters.groupBy}`} columns={[nameColumn, ...FIGURE_COLUMNS]}>
          {rows.map((row) => (
            <Row key={row.key} row={row} />
          ))}
        </DataTable>
      )}
    </Card>
  );
}

function Row({ row }: { row: BreakdownRow }): ReactElement {
  const { name, subtitle, queuePaths } = row;
  return (
    <tr>
      <td>
        {queuePaths.name ? (
          <Anchor component={Link} to={queuePaths.name} inherit fw={600}>
            {name}
          </Anchor>
        ) : (
          <Text inherit fw={600}>
            {name}
          </Text>
        )}
        {subtitle && (
          <Text size="sm" c="dimmed" truncate>
            {subtitle}
          </Text>
        )}
      </td>
      {figureNameSchema.options.map((figureName) => (
        <td key={figureName} className={classes.figure}>
          <FigureValue row={row} figureName={figureName} />
        </td>
      ))}
    </tr>
  );
}

function FigureValue({ row, figureName }: { row: BreakdownRow; figureName: FigureName }): ReactNode {
  const value = formatFigure(figureName, row.figures);
  const queuePath = row.queuePaths[figureName];
  if (value === null) {
    return (
      <Text size="sm" c="dimmed">
        No data
      </Text>
    );
  }
  if (figureName !== 'open' && figureName !== 'overdue') return value;
  if (!queuePath || value === '0') return <span className={classes.count}>{value}</span>;
  return (
    <Link
      to={queuePath}
      aria-label={`${value} ${figureName}: ${row.name}`}
      className={classes.count}
      style={getToneStyle(figureName === 'overdue' ? 'danger' : 'primary')}
    >
      {value}
    </Link>
  );
}
