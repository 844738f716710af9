import type { Overview, OverviewFigures, QueueFilters } from '@civic/contract';
import { FIGURES } from '../figures';
import type { OverviewFilters } from '../overviewFilters';
import { getQueuePath } from '../queuePath';

export interface BreakdownRow {
  key: string;
  name: string;
  subtitle?: string | null;
  figures: OverviewFigures;
  /** By column. A column has a path only if a filter of the queue selects exactly its complaints. */
  queuePaths: Partial<Record<OverviewFilters['sort'], string>>;
}

/** Puts "Ward 9" before "Ward 14". */
const nameCollator = new Intl.Collator('en', { numeric: true });

export function buildRows(
  { wards, officers, firstDay }: Overview,
  groupBy: OverviewFilters['groupBy'],
): BreakdownRow[] {
  function getQueuePaths(filter: Pick<QueueFilters, 'wardNo' | 'officerUid'>): BreakdownRow['queuePaths'] {
    return {
      name: getQueuePath({ view: 'all', ...filter, from: firstDay }),
      open: getQueuePath({ view: 'open', ...filter }),
      overdue: getQueuePath({ view: 'overdue', ...filter }),
    };
  }

  if (groupBy === 'ward') {
    return wards.map(({ wardNo, ...figures }) =>
      wardNo === null
        ? { key: 'none', name: 'Outside the city', figures, queuePaths: {} }
        : { key: String(wardNo), name: `Ward ${wardNo}`, figures, queuePaths: getQueuePaths({ wardNo }) },
    );
  }
  return officers.map(({ officer, ...figures }) => {
    if (!officer)
      return { key: 'none', name: 'Unassigned', figures, queuePaths: { open: getQueuePath({ view: 'unassigned' }) } };
    const { uid, name, designation, active } = officer;
    const subtitle = active ? designation : 'Deactivated';
    return { key: uid, name, subtitle, figures, queuePaths: getQueuePaths({ officerUid: uid }) };
  });
}

/** Rows without a value come last in either order. Ties have the most open complaints first. */
export function sortRows(rows: BreakdownRow[], { sort, order }: OverviewFilters): BreakdownRow[] {
  const sign = order === 'ascending' ? 1 : -1;
  if (sort === 'name') return rows.toSorted((first, second) => sign * nameCollator.compare(first.name, second.name));

  const { getValue } = FIGURES[sort];
  function getRank({ figures }: BreakdownRow): number {
    const value = getValue(figures);
    return value === null ? Number.MAX_VALUE : sign * value;
  }
  return rows.toSorted(
    (first, second) =>
      getRank(first) - getRank(second) ||
      second.figures.openCount - first.figures.openCount ||
      nameCollator.compare(first.name, second.name),
  );
}
