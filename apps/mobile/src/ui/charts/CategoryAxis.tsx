import { spacing } from '@civic/theme';
import type { ReactElement } from 'react';
import { Column, Row } from '../layout';
import type { ChartPoint } from './chartData';
import { AxisLabel } from './ChartText';

const MAX_LABEL_COUNT = 6;

/** The labels under a BarPlot or an AreaPlot: the last point's, and evenly spaced ones before it. */
export function CategoryAxis({ points }: { points: readonly ChartPoint[] }): ReactElement {
  const labelInterval = Math.ceil(points.length / MAX_LABEL_COUNT);

  return (
    <Row aria-hidden style={{ marginTop: spacing.xs }}>
      {points.map(({ label, axisLabel = label }, index) => (
        <Column key={index} isFlexible align="center">
          {(points.length - 1 - index) % labelInterval === 0 && (
            <AxisLabel text={axisLabel} style={{ width: 64, textAlign: 'center' }} />
          )}
        </Column>
      ))}
    </Row>
  );
}
