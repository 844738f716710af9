import type { ReactElement, ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { useColors } from '../theme';
import { getScaleMaximum } from './chartData';
import { Plot, type SeriesPlotProps } from './Plot';

const BAR_WIDTH_FRACTION = 0.78;
const MAX_BAR_WIDTH = 48;
const MAX_CORNER_RADIUS = 8;
/** Keeps a zero distinct from a gap. */
const MIN_BAR_HEIGHT = 2;
const UNSELECTED_OPACITY = 0.32;

export function BarPlot({
  points,
  color,
  height,
  maxValue = getScaleMaximum(points),
  selectedIndex,
}: SeriesPlotProps): ReactElement {
  const colors = useColors();

  function renderBars(width: number): ReactNode {
    const bandWidth = width / points.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, bandWidth * BAR_WIDTH_FRACTION);
    return points.map(({ value }, index) => {
      if (value === null) return null;
      const barHeight = Math.max(MIN_BAR_HEIGHT, (height * value) / maxValue);
      return (
        <Rect
          key={index}
          transform={`translate(${(index + 0.5) * bandWidth - barWidth / 2} ${height - barHeight})`}
          width={barWidth}
          height={barHeight}
          rx={Math.min(MAX_CORNER_RADIUS, barWidth / 3)}
          fill={colors[color]}
          fillOpacity={index === selectedIndex ? 1 : UNSELECTED_OPACITY}
        />
      );
    });
  }

  return <Plot height={height} renderShapes={renderBars} />;
}
