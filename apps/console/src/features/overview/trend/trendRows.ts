import { formatInstant, type Overview, type TrendBucket } from '@civic/contract';
import { PERIODS } from '../periods';

export const CHART_HEIGHT_PX = 262;

export interface TrendViewProps {
  /** What one row stands for. */
  bucketLabel: string;
  rows: (TrendBucket & { label: string })[];
}

export function buildTrendViewProps({ period, trend }: Overview): TrendViewProps {
  const { bucketLabel } = PERIODS[period];

  function formatBucket({ firstDay, lastDay }: TrendBucket): string {
    switch (bucketLabel) {
      case 'Day':
        return formatInstant(firstDay, 'date', 'en');
      case 'Week':
        return `${formatInstant(firstDay, 'date', 'en')} – ${formatInstant(lastDay, 'date', 'en')}`;
      case 'Month':
        return `${formatInstant(firstDay, 'shortMonth', 'en')} ${firstDay.slice(0, 4)}`;
    }
  }

  return { bucketLabel, rows: trend.map((bucket) => ({ ...bucket, label: formatBucket(bucket) })) };
}
