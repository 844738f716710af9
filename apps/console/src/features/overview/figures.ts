import { formatPercentage, type OverviewFigures } from '@civic/contract';
import * as z from 'zod';
import { formatDuration } from '../../ui/formatDuration';
import { formatCount } from '../../ui/formatQuantity';

const DAY_MS = 86_400_000;

/** In the order of the table's columns. */
export const figureNameSchema = z.enum(['open', 'overdue', 'received', 'onTime', 'median', 'reopened', 'rating']);

export type FigureName = z.infer<typeof figureNameSchema>;

interface Figure {
  label: string;
  /** Returns null if no complaint gives the figure a value. */
  getValue: (figures: OverviewFigures) => number | null;
  formatValue: (value: number) => string;
}

export const FIGURES: Record<FigureName, Figure> = {
  open: { label: 'Open', getValue: ({ openCount }) => openCount, formatValue: formatCount },
  overdue: { label: 'Overdue', getValue: ({ overdueCount }) => overdueCount, formatValue: formatCount },
  received: { label: 'Received', getValue: ({ receivedCount }) => receivedCount, formatValue: formatCount },
  onTime: {
    label: 'Fixed on time',
    getValue: ({ fixedOnTimeCount, lateCount }) => getShare(fixedOnTimeCount, fixedOnTimeCount + lateCount),
    formatValue: formatPercentage,
  },
  median: {
    label: 'Median time to resolve',
    getValue: ({ medianResolutionMs }) => medianResolutionMs,
    formatValue: (durationMs) =>
      durationMs < 2 * DAY_MS ? formatDuration(durationMs) : `${(durationMs / DAY_MS).toFixed(1)} days`,
  },
  reopened: {
    label: 'Reopen rate',
    getValue: ({ reopenedCount, everResolvedCount }) => getShare(reopenedCount, everResolvedCount),
    formatValue: formatPercentage,
  },
  rating: { label: 'Rating', getValue: ({ averageRating }) => averageRating, formatValue: (value) => value.toFixed(1) },
};

export function formatFigure(name: FigureName, figures: OverviewFigures): string | null {
  const value = FIGURES[name].getValue(figures);
  return value === null ? null : FIGURES[name].formatValue(value);
}

function getShare(count: number, totalCount: number): number | null {
  return totalCount === 0 ? null : count / totalCount;
}
