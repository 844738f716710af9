import type { ColorName } from '@civic/theme';
import type { ReactElement } from 'react';
import { Column, Row } from '../layout';
import { useColors } from '../theme';
import { type ChartPoint, getScaleMaximum } from './chartData';
import { AxisLabel } from './ChartText';
import { Meter } from './Meter';

/** Small horizontal bars, for points whose `axisLabel` is one character. */
export function RowPlot({ points, color }: { points: readonly ChartPoint[]; color: ColorName }): ReactElement {
  const colors = useColors();
  const maxValue = getScaleMaximum(points);

  return (
    <Column aria-hidden>
      {points.map(({ label, axisLabel = label, value }) => (
        <Row key={label} gap="xs">
          <AxisLabel text={axisLabel} style={{ minWidth: 10, lineHeight: 13 }} />
          <Column isFlexible>
            <Meter fraction={(value ?? 0) / maxValue} fill={colors[color]} height={7} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}
