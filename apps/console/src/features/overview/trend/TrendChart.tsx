import '@mantine/charts/styles.layer.css';
import { formatCount } from '../../../ui/formatQuantity';
import { CHART_HEIGHT_PX } from './trendRows';

import { BarChart } from '@mantine/charts';
import type { ReactElement } from 'react';
import { getColor } from '../../../ui/cssVariables';
import classes from './Trend.module.css';
import type { TrendViewProps } from './trendRows';

const LEGEND_HEIGHT_PX = 32;

/** The two colours differ in lightness, so they stay distinct without colour vision. */
const SERIES = [
  {
    name: 'receivedCount',
    label: 'Received',
    color: `color-mix(in srgb, ${getColor('primary')} 40%, ${getColor('surface')})`,
  },
  { name: 'resolvedCount', label: 'Resolved', color: getColor('primary') },
];

export default function TrendChart({ bucketLabel, rows }: TrendViewProps): ReactElement {
  return (
    <BarChart
      h={CHART_HEIGHT_PX}
      className={classes.chart}
      // Recharts sets its grey as an inline style, which a class cannot override.
      styles={{ axisLabel: { fill: getColor('textMuted') } }}
      data={rows}
      dataKey="label"
      series={SERIES}
      withLegend
      tooltipProps={{ position: { y: LEGEND_HEIGHT_PX } }}
      xAxisLabel={bucketLabel}
      yAxisLabel="Complaints"
      xAxisProps={{ interval: 'equidistantPreserveEnd', minTickGap: 16 }}
      yAxisProps={{ allowDecimals: false }}
      valueFormatter={formatCount}
      tickLine="none"
      strokeDasharray="0"
      gridColor={getColor('border')}
      textColor={getColor('textMuted')}
      barProps={{ radius: [4, 4, 0, 0] }}
      barChartProps={{
        barGap: 2,
        barCategoryGap: '18%',
        desc: `Complaints received and resolved each ${bucketLabel.toLowerCase()}. The arrow keys read the values.`,
      }}
    />
  );
}
